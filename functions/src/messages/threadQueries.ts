import type {
  CollectionReference,
  DocumentReference,
  Firestore,
  Query,
} from 'firebase-admin/firestore';

export function getThreadReference(db: Firestore, threadId: string): DocumentReference {
  return db.doc(`dm_threads/${threadId}`);
}

export function getMessageCollection(db: Firestore, threadId: string): CollectionReference {
  return getThreadReference(db, threadId).collection('dm_messages');
}

/** The messages from senderId that the other participant has not read, newest first. */
export function queryUnreadMessages(db: Firestore, threadId: string, senderId: string): Query {
  return getMessageCollection(db, threadId)
    .where('sender_id', '==', senderId)
    .where('read_at', '==', null)
    .orderBy('created_at', 'desc');
}
