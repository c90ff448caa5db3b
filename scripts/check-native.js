/** Checks, without a platform SDK, that both native projects link every native dependency and font. */
const {execFileSync} = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

const {dependencies} = require('../package.json');

const ROOT = path.dirname(require.resolve('../package.json'));
const EXPO_PLATFORM_NAMES = {ios: 'apple', android: 'android'};
// React Native is linked by the projects themselves, not by autolinking.
const MANUALLY_LINKED_PACKAGES = ['react-native'];

function listDirectory(directory) {
  return fs.readdirSync(path.join(ROOT, directory));
}

function runAutolinking(command, platform) {
  const output = execFileSync(
    process.execPath,
    [
      require.resolve('expo/bin/autolinking'),
      command,
      '--json',
      '--platform',
      platform,
    ],
    {cwd: ROOT, encoding: 'utf8'},
  );
  return JSON.parse(output);
}

function listLinkedPackages(platform) {
  const config = runAutolinking('react-native-config', platform);
  const {modules} = runAutolinking('resolve', EXPO_PLATFORM_NAMES[platform]);
  return [
    ...Object.keys(config.dependencies),
    ...modules.map(expoModule => expoModule.packageName),
  ];
}

function hasNativeCode(packageName) {
  return listDirectory(path.join('node_modules', packageName)).some(
    name => name === 'android' || name === 'ios' || name.endsWith('.podspec'),
  );
}

function findUnlinkedPackages(platform, packageNames) {
  const linkedPackages = listLinkedPackages(platform);
  return packageNames
    .filter(name => !linkedPackages.includes(name))
    .map(name => `${platform}: autolinking does not resolve ${name}.`);
}

// Gradle copies the whole font directory; Xcode needs each file listed twice.
function findUnlistedFonts() {
  const fontNames = listDirectory('assets/fonts').filter(name =>
    name.endsWith('.ttf'),
  );
  return [
    'ios/Jukepin/Info.plist',
    'ios/Jukepin.xcodeproj/project.pbxproj',
  ].flatMap(file => {
    const content = fs.readFileSync(path.join(ROOT, file), 'utf8');
    return fontNames
      .filter(name => !content.includes(name))
      .map(name => `ios: ${file} does not list ${name}.`);
  });
}

const nativePackages = [
  ...Object.keys(dependencies)
    .filter(name => !MANUALLY_LINKED_PACKAGES.includes(name))
    .filter(hasNativeCode),
  ...listDirectory('modules'),
];
const errors = [
  ...findUnlinkedPackages('ios', nativePackages),
  ...findUnlinkedPackages('android', nativePackages),
  ...findUnlistedFonts(),
];

if (errors.length > 0) {
  console.error(errors.join('\n'));
  process.exitCode = 1;
} else {
  console.log(`Linked on iOS and Android:\n  ${nativePackages.join('\n  ')}`);
}
