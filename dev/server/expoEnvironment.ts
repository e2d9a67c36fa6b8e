export const EXPO_CLI_PATH = require.resolve('expo/bin/cli');

/** Stops Expo CLI from sending telemetry, downloading DevTools and advertising on the local network. */
export const EXPO_ENVIRONMENT = {
  ...process.env,
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  BROWSER: 'none',
};
