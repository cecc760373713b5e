import { z } from 'zod';
import { idSchema, timestampSchema } from '../fields';

export const targetTypeSchema = z.enum(['post', 'video']);
export type TargetType = z.infer<typeof targetTypeSchema>;

/** The post or video that comments and reactions belong to. */
export interface FeedbackTarget {
  type: TargetType;
  id: string;
}

export const reactionKindSchema = z.enum(['fire', 'like', 'clap', 'muscle']);
export type ReactionKind = z.infer<typeof reactionKindSchema>;

/** Server-maintained counts on a post or video. */
export const feedbackCountsSchema = z.object({
  reaction_counts: z.record(reactionKindSchema, z.number().int()),
  comment_count: z.number().int(),
  /**
   * The users that reaction_counts includes; absent until the first recount. With it, a list needs
   * no query for the viewer's reactions, and an optimistic reaction is never counted twice.
   */
  reactor_ids: z.record(reactionKindSchema, z.array(idSchema)).optional(),
});
export type FeedbackCounts = z.infer<typeof feedbackCountsSchema>;

export const ZERO_FEEDBACK_COUNTS: FeedbackCounts = {
  reaction_counts: { fire: 0, like: 0, clap: 0, muscle: 0 },
  comment_count: 0,
};

/** comments/{commentId} */
export const commentSchema = z.object({
  id: idSchema,
  team_id: idSchema,
  target_type: targetTypeSchema,
  target_id: idSchema,
  author_id: idSchema,
  body: z.string(),
  /** The playback time that a video comment is pinned to. */
  t_sec: z.number().nullable(),
  created_at: timestampSchema,
});
export type Comment = z.infer<typeof commentSchema>;

/** reactions/{target_type}_{target_id}_{user_id}_{kind} */
export const reactionSchema = z.object({
  team_id: idSchema,
  target_type: targetTypeSchema,
  target_id: idSchema,
  user_id: idSchema,
  kind: reactionKindSchema,
});
export type Reaction = z.infer<typeof reactionSchema>;

export function getReactionId(reaction: Omit<Reaction, 'team_id'>): string {
  return `${reaction.target_type}_${reaction.target_id}_${reaction.user_id}_${reaction.kind}`;
}
