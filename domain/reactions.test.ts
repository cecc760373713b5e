import { describe, expect, it } from 'vitest';
import { ZERO_FEEDBACK_COUNTS } from './documents/feedback';
import { summarizeReaction } from './reactions';

function buildCounts(fireUserIds) {
  return {
    comment_count: 0,
    reaction_counts: { fire: fireUserIds.length, like: 0, clap: 0, muscle: 0 },
    reactor_ids: { fire: fireUserIds, like: [], clap: [], muscle: [] },
  };
}

describe('summarizeReaction', () => {
  it.each([
    ['no reaction by the viewer', ['other'], undefined, 1, false],
    ['a stored reaction', ['other', 'viewer'], undefined, 2, true],
    ['an addition before its recount', ['other'], true, 2, true],
    ['an addition after its recount', ['other', 'viewer'], true, 2, true],
    ['a removal before its recount', ['other', 'viewer'], false, 1, false],
    ['a removal after its recount', ['other'], false, 1, false],
  ])('is exact for %s', (_name, userIds, viewerChoice, count, isActive) => {
    const summary = summarizeReaction(buildCounts(userIds), 'fire', 'viewer', viewerChoice);

    expect(summary).toEqual({ kind: 'fire', count, isActive });
  });

  it('counts the first reaction to a target that was never recounted', () => {
    expect(summarizeReaction(ZERO_FEEDBACK_COUNTS, 'fire', 'viewer', true).count).toBe(1);
  });
});
