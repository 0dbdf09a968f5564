import { execSync } from 'node:child_process';

/** Runs the config plugins and returns the native files that a prebuild would write. */
function resolveNativeConfig(variant: string) {
  const output = execSync('npm run -s offline -- expo config --type introspect --json', {
    env: { ...process.env, APP_VARIANT: variant },
    encoding: 'utf8',
    stdio: 'pipe',
  });
  return JSON.parse(output)._internal.modResults;
}

function getPermissionNames({ android }, { isRemoved }) {
  return android.manifest.manifest['uses-permission']
    .filter(({ $: attributes }) => (attributes['tools:node'] === 'remove') === isRemoved)
    .map(({ $: attributes }) => attributes['android:name'].replace('android.permission.', ''))
    .sort();
}

describe('release config', () => {
  const config = resolveNativeConfig('');

  it('requests only the two Android permissions that cues need', () => {
    expect(getPermissionNames(config, { isRemoved: false })).toEqual([
      'MODIFY_AUDIO_SETTINGS',
      'VIBRATE',
    ]);
  });

  it('removes the Android permissions that libraries merge in', () => {
    expect(getPermissionNames(config, { isRemoved: true })).toEqual([
      'ACCESS_NETWORK_STATE',
      'INTERNET',
      'READ_EXTERNAL_STORAGE',
      'SYSTEM_ALERT_WINDOW',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  it('disables Android backup', () => {
    expect(config.android.manifest.manifest.application[0].$['android:allowBackup']).toBe('false');
  });

  it('raises the Android database size to 256 MB', () => {
    expect(config.android.gradleProperties).toContainEqual({
      type: 'property',
      key: 'AsyncStorage_db_size_in_MB',
      value: '256',
    });
  });

  it('declares no iOS permission prompt or background mode', () => {
    const keys = Object.keys(config.ios.infoPlist);

    expect(keys.filter((key) => /UsageDescription|UIBackgroundModes/.test(key))).toEqual([]);
  });

  it('follows the system appearance on iOS', () => {
    expect(config.ios.infoPlist.UIUserInterfaceStyle).toBe('Automatic');
  });
});

describe('debug config', () => {
  it('requests INTERNET, to reach Metro', () => {
    expect(getPermissionNames(resolveNativeConfig('debug'), { isRemoved: false })).toContain(
      'INTERNET',
    );
  });
});
