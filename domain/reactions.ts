import type { FeedbackCounts, ReactionKind } from './documents/feedback';

export interface ReactionSummary {
  kind: ReactionKind;
  count: number;
  /** true when the viewer is one of count. */
  isActive: boolean;
}

/** viewerChoice is the viewer's latest tap, which counts may or may not include yet. */
export function summarizeReaction(
  counts: FeedbackCounts,
  kind: ReactionKind,
  viewerId: string,
  viewerChoice: boolean | undefined,
): ReactionSummary {
  const isCounted = counts.reactor_ids?.[kind].includes(viewerId) ?? false;
  const isActive = viewerChoice ?? isCounted;
  const count = counts.reaction_counts[kind] - Number(isCounted) + Number(isActive);
  return { kind, count, isActive };
}
