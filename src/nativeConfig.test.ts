import { execFileSync } from 'node:child_process';
import { join } from 'node:path';

// What a native build would be given, once every plugin has had its say.
const { android, ios } = JSON.parse(
  execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      cwd: join(__dirname, '..'),
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      encoding: 'utf8',
    },
  ),
)._internal.modResults;
const { manifest } = android.manifest;

test('Android asks only for the network, and removes what libraries would add for storage', () => {
  const permissions = (node) =>
    manifest['uses-permission'].filter(({ $ }) => $['tools:node'] === node).map(({ $ }) => $['android:name']);
  expect(permissions(undefined)).toEqual(['android.permission.INTERNET']);
  expect(permissions('remove')).toEqual(
    expect.arrayContaining([
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ]),
  );
});

test('Android backs up none of the team’s data, and reaches a shop’s server over plain HTTP', () => {
  expect(manifest.application[0].$).toMatchObject({
    'android:allowBackup': 'false',
    // Since Android 12 a move to a new phone goes by these alone. They take in no files or databases.
    'android:dataExtractionRules': '@xml/secure_store_data_extraction_rules',
    'android:usesCleartextTraffic': 'true',
  });
});

test('iOS has the scene life cycle, without which a build by Xcode 27 won’t launch', () => {
  const scenes = ios.infoPlist.UIApplicationSceneManifest.UISceneConfigurations;
  expect(scenes.UIWindowSceneSessionRoleApplication).toMatchObject([
    { UISceneDelegateClassName: 'EXExpoAppSceneDelegate' },
  ]);
});

test('iOS asks only for the local network, and allows plain HTTP only there', () => {
  const asked = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));
  expect(asked).toEqual(['NSLocalNetworkUsageDescription']);
  expect(ios.infoPlist.NSAppTransportSecurity).toEqual({ NSAllowsLocalNetworking: true });
});
