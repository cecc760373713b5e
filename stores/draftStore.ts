import type { PostContent } from '@clubform/domain/documents/post';
import { omit } from 'es-toolkit';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { createPersistOptions } from './persistOptions';

/** Unsent text. Every key starts with the id of its user. */
interface DraftState {
  posts: Record<string, PostContent>;
  /** Comments and messages. */
  texts: Record<string, string>;
}

const NO_DRAFTS: DraftState = { posts: {}, texts: {} };

export const useDraftStore = create<DraftState>()(
  persist(
    () => NO_DRAFTS,
    createPersistOptions('drafts', (state) => state),
  ),
);

/** null deletes the draft. */
export function savePostDraft(key: string, content: PostContent | null): void {
  useDraftStore.setState(({ posts }) => ({
    posts: content ? { ...posts, [key]: content } : omit(posts, [key]),
  }));
}

/** Empty text deletes the draft. */
export function saveTextDraft(key: string, text: string): void {
  useDraftStore.setState(({ texts }) => ({
    texts: text ? { ...texts, [key]: text } : omit(texts, [key]),
  }));
}

/** Call it before signing out; an expired session keeps its drafts. */
export function clearDrafts(): void {
  useDraftStore.setState(NO_DRAFTS);
}
