import { expect, it } from 'vitest';
import { parseAppConfig } from './appConfig';

const ENVIRONMENT = {
  EXPO_PUBLIC_FIREBASE_API_KEY: 'key',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'school-club',
  EXPO_PUBLIC_FIREBASE_APP_ID: 'app',
  EXPO_PUBLIC_CONTACT_EMAIL: 'help@school.example',
};

it('returns the Firebase options', () => {
  expect(parseAppConfig(ENVIRONMENT).firebase).toEqual({
    apiKey: 'key',
    projectId: 'school-club',
    appId: 'app',
  });
});

it('names every missing setting', () => {
  const environment = {
    ...ENVIRONMENT,
    EXPO_PUBLIC_FIREBASE_API_KEY: '',
    EXPO_PUBLIC_FIREBASE_APP_ID: undefined,
  };

  expect(() => parseAppConfig(environment)).toThrow(
    'EXPO_PUBLIC_FIREBASE_API_KEY is missing; EXPO_PUBLIC_FIREBASE_APP_ID is missing',
  );
});
