import { compact } from 'es-toolkit';
import LogOut from 'lucide-react-native/icons/log-out';
import { useState, type ReactElement } from 'react';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { ListRow } from '@/components/ui/ListRow';
import { useSignOut } from '@/hooks/account/useSignOut';
import { useUnsentCount } from '@/hooks/outbox/useOutbox';
import { useUnfinishedUploadCount } from '@/hooks/uploads/useUploads';

function describeSignOut(unsentCount: number, uploadCount: number): string {
  const losses = compact([
    unsentCount === 1 && "1 post or message hasn't been sent.",
    unsentCount > 1 && `${unsentCount} posts or messages haven't been sent.`,
    uploadCount === 1 && "1 clip hasn't finished uploading.",
    uploadCount > 1 && `${uploadCount} clips haven't finished uploading.`,
  ]);
  if (losses.length === 0) return 'Everything you shared stays in your account.';
  return `${losses.join(' ')} Signing out discards anything unfinished.`;
}

export function SignOutRow(): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const signOut = useSignOut();
  const unsentCount = useUnsentCount();
  const uploadCount = useUnfinishedUploadCount();
  const hasPendingItems = unsentCount + uploadCount > 0;
  return (
    <>
      <ListRow icon={LogOut} label="Sign out" onPress={() => setIsSheetOpen(true)} />
      <ConfirmSheet
        isOpen={isSheetOpen}
        title="Sign out?"
        message={describeSignOut(unsentCount, uploadCount)}
        confirmLabel={hasPendingItems ? 'Discard and sign out' : 'Sign out'}
        isDestructive={hasPendingItems}
        onConfirm={signOut}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
