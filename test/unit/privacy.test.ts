import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import lockfile from '@/package-lock.json';

const project = mkdtempSync(path.join(tmpdir(), 'legua-'));
const generated = (file) => readFileSync(path.join(project, file), 'utf8');

function permissionsIn(manifest, { removed }) {
  return (manifest.match(/<uses-permission[^>]*>/g) ?? [])
    .filter((tag) => tag.includes('tools:node="remove"') === removed)
    .map((tag) => tag.match(/android:name="([^"]+)"/)[1]);
}

// The native projects, generated as a maintainer would, in a scratch copy.
beforeAll(() => {
  for (const name of ['app.json', 'package.json', 'assets', 'plugins']) {
    cpSync(name, path.join(project, name), { recursive: true });
  }
  symlinkSync(path.resolve('node_modules'), path.join(project, 'node_modules'), 'junction');
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'prebuild', '--no-install'], {
    cwd: project,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'pipe',
  });
});

afterAll(() => rmSync(project, { recursive: true }));

test('the release removes every permission that the app or any library declares', () => {
  const main = generated('android/app/src/main/AndroidManifest.xml');
  const release = generated('android/app/src/release/AndroidManifest.xml');
  // Prebuild does not merge the libraries' manifests, as Gradle later will.
  const libraries = Object.keys(lockfile.packages)
    .filter(Boolean)
    .flatMap((folder) =>
      ['android', 'ReactAndroid'].map((name) => `${folder}/${name}/src/main/AndroidManifest.xml`),
    )
    .filter(existsSync)
    .map((file) => readFileSync(file, 'utf8'));

  const declared = permissionsIn([main, release, ...libraries].join(), { removed: false });
  const removed = permissionsIn(main + release, { removed: true });
  expect(declared).toContain('android.permission.VIBRATE');
  expect(declared.filter((name) => !removed.includes(name))).toEqual([]);
});

test('iOS asks for no permission', () => {
  expect(generated('ios/Legua/Info.plist')).not.toMatch(/UsageDescription/);
  expect(generated('ios/Legua/Legua.entitlements')).not.toContain('<key>');
});

test('neither phone backs trips up to a cloud', () => {
  expect(generated('android/app/src/main/AndroidManifest.xml')).toContain(
    'android:allowBackup="false"',
  );
  expect(generated('ios/Legua/Info.plist')).toMatch(
    /RCTAsyncStorageExcludeFromBackup<\/key>\s*<true\/>/,
  );
});
