import { getApps, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { z } from 'zod';
import { builtInCoach } from '../../functions/src/ai-coach/builtInCoach';
import type { BackendDependencies } from '../../functions/src/core/backendContext';
import { createSmtpMailer } from '../../functions/src/mail/mailer';
import { createGorushSender } from '../../functions/src/notifications/gorushSender';
import { DEV_PORTS, DEV_PROJECT_ID, getFunctionUrl, LOOPBACK_HOST } from '../addresses';
import { createDirectoryStorage } from './directoryStorage';

export const DEV_SIGNING_SECRET = 'signing-secret-for-local-development-only';

const APP_NAME = '[DEFAULT]';

/** The Functions emulator reads these from the .env file beside the bundle. */
export const devSettingsSchema = z.object({
  /** The host at which the app reaches this machine. */
  PUBLIC_HOST: z.string(),
  MEDIA_DIRECTORY: z.string(),
  POSE_MODEL_DIRECTORY: z.string(),
});
export type DevSettings = z.infer<typeof devSettingsSchema>;

export function createDevDependencies(settings: DevSettings): BackendDependencies {
  const app =
    getApps().find(({ name }) => name === APP_NAME) ?? initializeApp({ projectId: DEV_PROJECT_ID });
  const db = getFirestore(app);
  return {
    db,
    auth: getAuth(app),
    storage: createDirectoryStorage({
      directory: settings.MEDIA_DIRECTORY,
      baseUrl: `http://${settings.PUBLIC_HOST}:${DEV_PORTS.media}`,
      signingSecret: DEV_SIGNING_SECRET,
    }),
    pushSender: createGorushSender({
      db,
      relayUrl: `http://${LOOPBACK_HOST}:${DEV_PORTS.push}`,
      iosBundleId: 'org.example.clubform',
    }),
    mailer: createSmtpMailer(
      `smtp://${LOOPBACK_HOST}:${DEV_PORTS.smtp}`,
      'Clubform <no-reply@school.example>',
    ),
    coachModel: builtInCoach,
    settings: {
      signingSecret: DEV_SIGNING_SECRET,
      uploadUrl: getFunctionUrl(settings.PUBLIC_HOST, 'uploadPart'),
      safeguardingEmail: 'safeguarding@school.example',
      poseModelDirectory: settings.POSE_MODEL_DIRECTORY,
    },
  };
}
