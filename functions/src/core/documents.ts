import { AppError } from '@clubform/domain/errors';
import type { DocumentReference, Query, Transaction } from 'firebase-admin/firestore';
import type { z } from 'zod';

/** Reads and validates a document; returns null when it does not exist. */
export async function findDocument<Data>(
  reference: DocumentReference,
  schema: z.ZodType<Data>,
  transaction?: Transaction,
): Promise<Data | null> {
  const snapshot = await (transaction ? transaction.get(reference) : reference.get());
  return snapshot.exists ? schema.parse(snapshot.data()) : null;
}

export async function requireDocument<Data>(
  reference: DocumentReference,
  schema: z.ZodType<Data>,
  transaction?: Transaction,
): Promise<Data> {
  const data = await findDocument(reference, schema, transaction);
  if (data === null) throw createNotFoundError();
  return data;
}

/** Identical for a missing document and a foreign one, so that it reveals neither. */
export function createNotFoundError(): AppError {
  return new AppError('not_found', 'the document does not exist or the caller cannot access it');
}

export async function listDocuments<Data>(
  query: Query,
  schema: z.ZodType<Data>,
  transaction?: Transaction,
): Promise<Data[]> {
  const snapshot = await (transaction ? transaction.get(query) : query.get());
  return snapshot.docs.map((document) => schema.parse(document.data()));
}

const DELETE_BATCH_SIZE = 400;

/** Deletes every document that query matches, in batches of bounded size. */
export async function deleteDocuments(query: Query): Promise<void> {
  for (;;) {
    const snapshot = await query.select().limit(DELETE_BATCH_SIZE).get();
    if (snapshot.empty) return;
    const batch = query.firestore.batch();
    for (const document of snapshot.docs) batch.delete(document.ref);
    await batch.commit();
  }
}
