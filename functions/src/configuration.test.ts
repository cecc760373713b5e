import { describe, expect, it } from 'vitest';
import { parseConfiguration } from './configuration';

const REQUIRED_VALUES = {
  UPLOAD_URL: 'https://functions.school.example/uploadPart',
  SAFEGUARDING_EMAIL: 'safeguarding@school.example',
  MAIL_FROM: 'Clubform <no-reply@school.example>',
  S3_ENDPOINT: 'https://storage.school.example',
  S3_REGION: 'us-east-1',
  S3_BUCKET: 'clubform',
  IOS_BUNDLE_ID: 'org.example.clubform',
  SIGNING_SECRET: 's'.repeat(32),
  S3_ACCESS_KEY_ID: 'key-id',
  S3_SECRET_ACCESS_KEY: 'secret-key',
  SMTP_URL: 'smtps://user:password@mail.school.example',
  PUSH_RELAY_URL: 'https://push.school.example',
};

describe('parseConfiguration', () => {
  it('accepts the required values without a coach model', () => {
    expect(parseConfiguration({ ...REQUIRED_VALUES, COACH_MODEL_URL: '' })).toEqual(
      REQUIRED_VALUES,
    );
  });

  it.each(Object.keys(REQUIRED_VALUES))('names %s when every value is missing', (name) => {
    expect(() => parseConfiguration({})).toThrow(`${name} is missing`);
  });

  it('names an invalid secret without printing it', () => {
    expect(() => parseConfiguration({ ...REQUIRED_VALUES, SIGNING_SECRET: 'hunter2' })).toThrow(
      /^Invalid backend configuration: SIGNING_SECRET is invalid\. See docs\/deployment\.md\.$/,
    );
  });

  it('rejects a coach model address without a model name', () => {
    expect(() =>
      parseConfiguration({ ...REQUIRED_VALUES, COACH_MODEL_URL: 'https://model.school.example' }),
    ).toThrow('COACH_MODEL_URL and COACH_MODEL_NAME must be set together');
  });
});
