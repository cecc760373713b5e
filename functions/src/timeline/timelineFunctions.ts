import { commentSchema, reactionSchema } from '@clubform/domain/documents/feedback';
import { onDocumentUpdated, onDocumentWritten } from 'firebase-functions/firestore';
import type { GetContext } from '../core/backendContext';
import type { CloudFunctions } from '../core/cloudFunctions';
import { deletePostDependents } from './deletePost';
import { handleCommentChange } from './handleCommentChange';
import { recountFeedback } from './recountFeedback';

export function createTimelineFunctions(getContext: GetContext): CloudFunctions {
  return {
    onCommentWritten: onDocumentWritten(
      { document: 'comments/{commentId}', retry: true },
      async ({ data }) => {
        const comment = commentSchema.parse(data?.after.data() ?? data?.before.data());
        await handleCommentChange(getContext(), comment);
      },
    ),
    onReactionWritten: onDocumentWritten(
      { document: 'reactions/{reactionId}', retry: true },
      async ({ data }) => {
        const reaction = reactionSchema.parse(data?.after.data() ?? data?.before.data());
        await recountFeedback(getContext(), reaction.target_type, reaction.target_id);
      },
    ),
    onPostUpdated: onDocumentUpdated(
      { document: 'posts/{postId}', retry: true },
      async ({ data, params }) => {
        const wasDeleted = !data?.before.get('deleted_at') && data?.after.get('deleted_at');
        if (wasDeleted) await deletePostDependents(getContext(), params.postId);
      },
    ),
  };
}
