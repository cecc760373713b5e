import path from 'node:path';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { setGlobalOptions } from 'firebase-functions';
import { defineJsonSecret } from 'firebase-functions/params';
import { builtInCoach } from './ai-coach/builtInCoach';
import { createChatCompletionsCoach } from './ai-coach/chatCompletionsCoach';
import type { CoachModel } from './ai-coach/coachModel';
import { parseConfiguration, type Configuration } from './configuration';
import type { BackendDependencies } from './core/backendContext';
import { createBackend } from './createBackend';
import { createSmtpMailer } from './mail/mailer';
import { createS3Storage } from './media/s3Storage';
import { createGorushSender } from './notifications/gorushSender';

/** Each analysis has an instance with 2 CPUs, so this also bounds the spending rate. */
const MAX_CONCURRENT_ANALYSIS_COUNT = 30;

// One JSON secret, because a deployment fails when a separately declared optional secret is absent.
const backendSecrets = defineJsonSecret<Record<string, unknown>>('BACKEND_SECRETS');

function createCoachModel(configuration: Configuration): CoachModel {
  const { COACH_MODEL_URL, COACH_MODEL_NAME, COACH_MODEL_API_KEY } = configuration;
  if (!COACH_MODEL_URL || !COACH_MODEL_NAME) return builtInCoach;
  return createChatCompletionsCoach({
    baseUrl: COACH_MODEL_URL,
    model: COACH_MODEL_NAME,
    apiKey: COACH_MODEL_API_KEY,
  });
}

function createDependencies(): BackendDependencies {
  const configuration = parseConfiguration({ ...process.env, ...backendSecrets.value() });
  const db = getFirestore();
  return {
    db,
    auth: getAuth(),
    storage: createS3Storage({
      endpoint: configuration.S3_ENDPOINT,
      region: configuration.S3_REGION,
      bucket: configuration.S3_BUCKET,
      accessKeyId: configuration.S3_ACCESS_KEY_ID,
      secretAccessKey: configuration.S3_SECRET_ACCESS_KEY,
    }),
    pushSender: createGorushSender({
      db,
      relayUrl: configuration.PUSH_RELAY_URL,
      iosBundleId: configuration.IOS_BUNDLE_ID,
    }),
    mailer: createSmtpMailer(configuration.SMTP_URL, configuration.MAIL_FROM),
    coachModel: createCoachModel(configuration),
    settings: {
      signingSecret: configuration.SIGNING_SECRET,
      uploadUrl: configuration.UPLOAD_URL,
      safeguardingEmail: configuration.SAFEGUARDING_EMAIL,
      poseModelDirectory: path.join(__dirname, 'models'),
    },
  };
}

initializeApp();
setGlobalOptions({ secrets: [backendSecrets] });

// The Firebase CLI deploys each property of the CommonJS exports as one function.
module.exports = createBackend(createDependencies, {
  maxConcurrentAnalysisCount: MAX_CONCURRENT_ANALYSIS_COUNT,
});
