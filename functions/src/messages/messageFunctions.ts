import { dmMessageSchema } from '@clubform/domain/documents/directMessage';
import { onDocumentCreated } from 'firebase-functions/firestore';
import type { GetContext } from '../core/backendContext';
import type { CloudFunctions } from '../core/cloudFunctions';
import { handleMessageCreated } from './handleMessageCreated';

export function createMessageFunctions(getContext: GetContext): CloudFunctions {
  return {
    onMessageCreated: onDocumentCreated(
      { document: 'dm_threads/{threadId}/dm_messages/{messageId}', retry: true },
      async ({ data: snapshot }) => {
        if (snapshot)
          await handleMessageCreated(getContext(), dmMessageSchema.parse(snapshot.data()));
      },
    ),
  };
}
