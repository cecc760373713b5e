import { DEV_PORTS, LOOPBACK_HOST } from '../addresses';

/** Points this process and its children at the emulators, and turns off every outbound request. */
export function applyLocalEnvironment(): void {
  Object.assign(process.env, {
    FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${DEV_PORTS.firestore}`,
    FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${DEV_PORTS.auth}`,
    METADATA_SERVER_DETECTION: 'none',
    // Otherwise function discovery listens on all interfaces.
    FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
    NO_UPDATE_NOTIFIER: '1',
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    // Otherwise Expo downloads React Native DevTools and advertises itself by multicast DNS.
    EXPO_UNSTABLE_HEADLESS: '1',
    ORT_DISABLE_TELEMETRY: '1',
  });
}
