import type { Query } from 'firebase-admin/firestore';

const PAGE_SIZE = 10;

/**
 * Calls processDocument until query matches nothing. processDocument must delete the document
 * or change it so that it no longer matches, which is also what lets an interrupted run resume.
 */
export async function processDocuments(
  query: Query,
  processDocument: (documentId: string) => Promise<unknown>,
): Promise<void> {
  for (;;) {
    const page = await query.select().limit(PAGE_SIZE).get();
    if (page.empty) return;
    await Promise.all(page.docs.map((document) => processDocument(document.id)));
  }
}
