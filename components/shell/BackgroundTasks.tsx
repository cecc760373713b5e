import type { User } from '@clubform/domain/documents/user';
import { usePushSync } from '@/hooks/notifications/usePushSync';
import { useOutboxSync } from '@/hooks/outbox/useOutboxSync';
import { useUploadRunner } from '@/hooks/uploads/useUploadRunner';

/** Work that continues on every screen. user is null while there is no signed-in profile. */
export function BackgroundTasks({ user }: { user: User | null }): null {
  useUploadRunner(user);
  useOutboxSync();
  usePushSync(user);
  return null;
}
