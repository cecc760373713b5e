import { mapValues } from 'es-toolkit';
import { useDraftStore } from '@/stores/draftStore';
import { useSessionStore } from '@/stores/sessionStore';

/** The signed-in user's post, comment and message drafts that contain text. */
export function useDraftCount(): number {
  const userId = useSessionStore((state) => state.userId);
  return useDraftStore(({ posts, texts }) => {
    const drafts = Object.entries({ ...texts, ...mapValues(posts, (post) => post.body) });
    return drafts.filter(([key, text]) => key.startsWith(`${userId}/`) && text.trim() !== '')
      .length;
  });
}
