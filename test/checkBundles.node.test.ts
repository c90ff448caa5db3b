import {spawnSync} from 'node:child_process';
import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';

const SCRIPT_PATH = path.join(__dirname, '../scripts/check-bundles.js');

function checkBundle({sources = ['/App.tsx'], byteCount = 10}) {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'jukepin-bundles-'));
  const files = {
    'index.hbc': Buffer.alloc(byteCount),
    'index.hbc.map': JSON.stringify({sources}),
    'metadata.json': JSON.stringify({
      fileMetadata: {
        ios: {bundle: 'index.hbc'},
        android: {bundle: 'index.hbc'},
      },
    }),
  };
  for (const [name, content] of Object.entries(files)) {
    writeFileSync(path.join(outputDirectory, name), content);
  }

  const {status, stderr} = spawnSync(
    process.execPath,
    [SCRIPT_PATH, outputDirectory],
    {encoding: 'utf8'},
  );
  rmSync(outputDirectory, {recursive: true});
  return {status, stderr};
}

test('accepts a directory named dev inside a package', () => {
  const sources = ['/App.tsx', '/node_modules/library/dev/index.js'];

  expect(checkBundle({sources})).toEqual({status: 0, stderr: ''});
});

test.each(['/dev/preview/network.ts', '/test/builders.ts', '/src/a.test.ts'])(
  'refuses a bundle that includes %s',
  source => {
    expect(checkBundle({sources: ['/App.tsx', source]})).toEqual({
      status: 1,
      stderr: expect.stringContaining(source),
    });
  },
);

test('refuses a bundle over 5 MB', () => {
  expect(checkBundle({byteCount: 5_000_001})).toEqual({
    status: 1,
    stderr: expect.stringContaining('has 5000001 bytes'),
  });
});
