import { formatCount } from '@clubform/domain/plural';
import { compact } from 'es-toolkit';
import LogOut from 'lucide-react-native/icons/log-out';
import { useState, type ReactElement } from 'react';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { ListRow } from '@/components/ui/ListRow';
import { useDraftCount } from '@/hooks/account/useDraftCount';
import { useSignOut } from '@/hooks/account/useSignOut';
import { useUnsentCount } from '@/hooks/outbox/useOutbox';
import { useUnfinishedUploadCount } from '@/hooks/uploads/useUploads';

/** One sentence for each kind of item that signing out would discard. */
function usePendingItemWarnings(): string[] {
  const unsentCount = useUnsentCount();
  const uploadCount = useUnfinishedUploadCount();
  const draftCount = useDraftCount();
  return compact([
    unsentCount === 1 && "1 post or message hasn't been sent.",
    unsentCount > 1 && `${unsentCount} posts or messages haven't been sent.`,
    uploadCount === 1 && "1 clip hasn't finished uploading.",
    uploadCount > 1 && `${uploadCount} clips haven't finished uploading.`,
    draftCount > 0 && `You have ${formatCount(draftCount, 'draft')} on this phone.`,
  ]);
}

export function SignOutRow(): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const signOut = useSignOut();
  const warnings = usePendingItemWarnings();
  const hasPendingItems = warnings.length > 0;
  return (
    <>
      <ListRow icon={LogOut} label="Sign out" onPress={() => setIsSheetOpen(true)} />
      <ConfirmSheet
        isOpen={isSheetOpen}
        title="Sign out?"
        message={
          hasPendingItems
            ? `${warnings.join(' ')} Signing out discards anything unfinished.`
            : 'Everything you shared stays in your account.'
        }
        confirmLabel={hasPendingItems ? 'Discard and sign out' : 'Sign out'}
        isDestructive={hasPendingItems}
        onConfirm={signOut}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
