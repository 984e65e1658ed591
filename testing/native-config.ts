import { execFileSync } from 'node:child_process';

/** The Info.plist and the Android manifest that a native build would get. */
export function introspect(overrides = {}) {
  const env = { PATH: process.env.PATH, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...overrides };
  const args = [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'];
  const config = JSON.parse(execFileSync(process.execPath, args, { env, encoding: 'utf8', stdio: 'pipe' }));
  const { ios, android } = config._internal.modResults;
  return { viewer: config.extra.viewer, infoPlist: ios.infoPlist, manifest: android.manifest.manifest };
}
