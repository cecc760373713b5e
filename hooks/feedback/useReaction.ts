import {
  getReactionId,
  type FeedbackCounts,
  type FeedbackTarget,
  type Reaction,
  type ReactionKind,
} from '@clubform/domain/documents/feedback';
import { summarizeReaction, type ReactionSummary } from '@clubform/domain/reactions';
import { saveReaction } from '@/services/feedback/reactions';
import { setReactionChoice, useReactionStore } from '@/stores/reactionStore';
import { showErrorToast } from '@/stores/toastStore';
import { useTeamSession } from '../session/useSession';
import { useServices } from '../useServices';

export interface ReactionControl extends ReactionSummary {
  /** Takes effect at once, and is undone with a toast when it cannot be saved. */
  toggleReaction(): void;
}

export function useReaction(
  target: FeedbackTarget,
  counts: FeedbackCounts,
  kind: ReactionKind,
): ReactionControl {
  const { db } = useServices();
  const { user, team } = useTeamSession();
  const reaction: Reaction = {
    team_id: team.id,
    target_type: target.type,
    target_id: target.id,
    user_id: user.id,
    kind,
  };
  const reactionId = getReactionId(reaction);
  const choice = useReactionStore((choices) => choices[reactionId]);
  const summary = summarizeReaction(counts, kind, user.id, choice);

  function toggleReaction(): void {
    setReactionChoice(reactionId, !summary.isActive);
    saveReaction(db, reaction, !summary.isActive).catch((error: unknown) => {
      setReactionChoice(reactionId, undefined);
      showErrorToast(error);
    });
  }

  return { ...summary, toggleReaction };
}
