import { describe, expect, it } from 'vitest';
import { emailSchema, signInCodeSchema } from './credentials';

describe('emailSchema', () => {
  it.each(['Maya@School.org', '  maya@school.org ', 'ｍａｙａ＠ｓｃｈｏｏｌ．ｏｒｇ'])(
    'normalizes "%s"',
    (text) => {
      expect(emailSchema.parse(text)).toBe('maya@school.org');
    },
  );

  it.each(['', 'maya', 'maya@school', 'maya@school.org, jun@school.org', 'a@b.org\nBcc: c@d.org'])(
    'rejects %j',
    (text) => {
      expect(emailSchema.safeParse(text).success).toBe(false);
    },
  );
});

describe('signInCodeSchema', () => {
  it.each(['012 345', '０１２３４５', 'Your Clubform code is 012345.'])(
    'extracts the digits of "%s"',
    (text) => {
      expect(signInCodeSchema.parse(text)).toBe('012345');
    },
  );

  it('rejects five digits', () => {
    expect(signInCodeSchema.safeParse('12345').success).toBe(false);
  });
});
