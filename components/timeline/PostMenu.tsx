import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ContentMenu, type ContentMenuState } from '@/components/moderation/ContentMenu';
import { useServices } from '@/hooks/useServices';
import { deletePost } from '@/services/timeline/postWrites';
import { showToast } from '@/stores/toastStore';

interface PostMenuProps {
  state: ContentMenuState | null;
  onChange(state: ContentMenuState | null): void;
  onDeleted?(): void;
}

export function PostMenu({ onDeleted, ...menuProps }: PostMenuProps): ReactElement {
  const { db } = useServices();

  async function handleDelete(postId: string): Promise<void> {
    await deletePost(db, postId);
    showToast('Post deleted.');
    onDeleted?.();
  }

  return (
    <ContentMenu
      type="post"
      deletionMessage="Its comments and reactions go with it. An attached clip stays in Videos."
      onDelete={handleDelete}
      onEdit={(postId) => router.push(`/posts/${postId}/edit`)}
      {...menuProps}
    />
  );
}
