import { describe, expect, it } from 'vitest';
import {
  getFilmingTip,
  matchMovement,
  MOVEMENT_IDS,
  MOVEMENTS,
  normalizeMovementLabel,
} from './movements';

describe('normalizeMovementLabel', () => {
  it.each([
    ['Push-up', ' push  UP '],
    ['Jump shot', 'ＪＵＭＰ　ＳＨＯＴ'],
    ['スクワット', 'ｽｸﾜｯﾄ'],
    ['腕立て伏せ', '腕立て　伏せ'],
  ])('gives "%s" and "%s" the same key', (first, second) => {
    expect(normalizeMovementLabel(first)).toBe(normalizeMovementLabel(second));
  });

  it('keeps the Japanese long vowel mark', () => {
    expect(normalizeMovementLabel('サーブ')).not.toBe(normalizeMovementLabel('サブ'));
  });
});

describe('matchMovement', () => {
  it.each(MOVEMENT_IDS)('matches the name and every synonym of %s', (id) => {
    const labels = [MOVEMENTS[id].name, ...MOVEMENTS[id].synonyms];

    expect(labels.map((label) => matchMovement(label, null))).toEqual(labels.map(() => id));
  });

  it.each([
    ['pushups', null, 'push_up'],
    ['FREE THROWS', 'soccer', 'basketball_shot'],
    ['serve', 'tennis', 'tennis_serve'],
    ['serve', 'volleyball', 'volleyball_serve'],
    ['swing', 'golf', 'golf_swing'],
    ['swing', 'softball', 'bat_swing'],
    ['Pitch', 'baseball', 'overhand_throw'],
    ['Pitch', null, 'overhand_throw'],
    ['Forehand', null, 'tennis_forehand'],
  ] as const)('matches "%s" in sport %s to %s', (label, sport, expected) => {
    expect(matchMovement(label, sport)).toBe(expected);
  });

  it.each([
    ['serve', null],
    ['serve', 'badminton'],
    ['Pitch', 'softball'],
    ['Windmill pitch', 'softball'],
    ['Forehand', 'table_tennis'],
    ['Throw', 'track_and_field'],
    ['Front kick', 'martial_arts'],
    ['Jumping jack', null],
    ['', null],
  ] as const)('returns null for "%s" in sport %s', (label, sport) => {
    expect(matchMovement(label, sport)).toBeNull();
  });
});

describe('getFilmingTip', () => {
  it('returns the tip of the matched movement', () => {
    expect(getFilmingTip('squats', null)).toBe(MOVEMENTS.squat.filmingTip);
  });

  it('returns a general tip for an unlisted label', () => {
    expect(getFilmingTip('Kata', 'martial_arts')).toContain('whole body');
  });
});
