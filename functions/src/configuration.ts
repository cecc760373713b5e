import { omitBy } from 'es-toolkit';
import { z } from 'zod';

const MIN_SIGNING_SECRET_LENGTH = 32;

const textSchema = z.string().min(1);
const httpUrlSchema = z.url({ protocol: /^https?$/ });

const configurationSchema = z
  .object({
    UPLOAD_URL: httpUrlSchema,
    SAFEGUARDING_EMAIL: z.email(),
    MAIL_FROM: textSchema,
    S3_ENDPOINT: httpUrlSchema,
    S3_REGION: textSchema,
    S3_BUCKET: textSchema,
    IOS_BUNDLE_ID: textSchema,
    // From the BACKEND_SECRETS secret:
    SIGNING_SECRET: z.string().min(MIN_SIGNING_SECRET_LENGTH),
    S3_ACCESS_KEY_ID: textSchema,
    S3_SECRET_ACCESS_KEY: textSchema,
    SMTP_URL: z.url({ protocol: /^smtps?$/ }),
    PUSH_RELAY_URL: httpUrlSchema,
    // Optional:
    COACH_MODEL_URL: httpUrlSchema.optional(),
    COACH_MODEL_NAME: textSchema.optional(),
    COACH_MODEL_API_KEY: textSchema.optional(),
  })
  .refine((values) => !values.COACH_MODEL_URL === !values.COACH_MODEL_NAME, {
    path: ['COACH_MODEL_URL'],
    error: 'and COACH_MODEL_NAME must be set together',
  });

export type Configuration = z.infer<typeof configurationSchema>;

/** Throws one error that names every missing or invalid value, and prints none of the values. */
export function parseConfiguration(values: Record<string, unknown>): Configuration {
  // A line such as "NAME=" in a .env file means that NAME is not set.
  const presentValues = omitBy(values, (value) => value === '');
  const result = configurationSchema.safeParse(presentValues, {
    error: (issue) => (issue.input === undefined ? 'is missing' : 'is invalid'),
  });
  if (result.success) return result.data;
  const problems = result.error.issues.map((issue) => `${issue.path.join('.')} ${issue.message}`);
  throw new Error(`Invalid backend configuration: ${problems.join('; ')}. See docs/deployment.md.`);
}
