// The library's own phase uploads debug symbols unconditionally, which fails a build that has no
// Firebase configuration file.
const UPLOAD_SYMBOLS_SCRIPT = `
if [ -f "$SRCROOT/Jukepin/GoogleService-Info.plist" ]; then
  "$PODS_ROOT/FirebaseCrashlytics/run" -gsp "$SRCROOT/Jukepin/GoogleService-Info.plist"
fi
`;

module.exports = {
  dependencies: {
    '@react-native-firebase/crashlytics': {
      platforms: {
        ios: {
          scriptPhases: [
            {
              name: 'Upload Crashlytics symbols',
              script: UPLOAD_SYMBOLS_SCRIPT,
              execution_position: 'after_compile',
              input_files: [
                '${DWARF_DSYM_FOLDER_PATH}/${DWARF_DSYM_FILE_NAME}/Contents/Resources/DWARF/${TARGET_NAME}',
                '$(BUILT_PRODUCTS_DIR)/$(INFOPLIST_PATH)',
              ],
            },
          ],
        },
      },
    },
  },
};
