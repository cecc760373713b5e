export const DEV_PROJECT_ID = 'demo-clubform';
export const LOOPBACK_HOST = '127.0.0.1';

/** The emulator ports repeat firebase.dev.json. */
export const DEV_PORTS = {
  auth: 9099,
  firestore: 8080,
  functions: 5001,
  hub: 4400,
  media: 9199,
  push: 9198,
  smtp: 2525,
} as const;

export function getFunctionUrl(host: string, functionName: string): string {
  return `http://${host}:${DEV_PORTS.functions}/${DEV_PROJECT_ID}/us-central1/${functionName}`;
}

export const PREVIEW_PORT = 8081;
export const PREVIEW_URL = `http://localhost:${PREVIEW_PORT}`;

export const DEV_APP_CONFIG = {
  firebase: { apiKey: 'demo-api-key', projectId: DEV_PROJECT_ID, appId: 'demo-app' },
  contactEmail: 'help@school.example',
};
