import { z } from 'zod';

const requiredSetting = z.string({ error: 'is missing' }).trim().min(1, 'is missing');

const environmentSchema = z.object({
  EXPO_PUBLIC_FIREBASE_API_KEY: requiredSetting,
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: requiredSetting,
  EXPO_PUBLIC_FIREBASE_APP_ID: requiredSetting,
  EXPO_PUBLIC_CONTACT_EMAIL: requiredSetting.pipe(z.email('is not an email address')),
});

export interface AppConfig {
  firebase: { apiKey: string; projectId: string; appId: string };
  contactEmail: string;
}

/** Throws an error that names every missing or invalid setting. */
export function parseAppConfig(environment: Record<string, string | undefined>): AppConfig {
  const result = environmentSchema.safeParse(environment);
  if (!result.success) {
    const problems = result.error.issues.map((issue) => `${issue.path.join('.')} ${issue.message}`);
    throw new Error(`Invalid app configuration: ${problems.join('; ')}. See .env.example.`);
  }
  return {
    firebase: {
      apiKey: result.data.EXPO_PUBLIC_FIREBASE_API_KEY,
      projectId: result.data.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
      appId: result.data.EXPO_PUBLIC_FIREBASE_APP_ID,
    },
    contactEmail: result.data.EXPO_PUBLIC_CONTACT_EMAIL,
  };
}
