/** Turns off telemetry, update checks and metadata lookups in the Firebase and Expo CLIs. */
export const TOOL_ENVIRONMENT = {
  EXPO_NO_TELEMETRY: '1',
  EXPO_OFFLINE: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
  METADATA_SERVER_DETECTION: 'none',
  NO_UPDATE_NOTIFIER: '1',
};
