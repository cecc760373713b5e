import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Upload from 'lucide-react-native/icons/upload';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { StackHeader } from '@/components/ui/Header';
import { Notice, OfflineBanner } from '@/components/ui/Notice';
import { BottomBar, FormContent, Screen, ScrollContent } from '@/components/ui/Screen';
import { useTeamSession } from '@/hooks/session/useSession';
import { useClipPicker } from '@/hooks/uploads/useClipPicker';
import { useUploadForm } from '@/hooks/uploads/useUploadForm';
import { ClipDetailsFields } from './ClipDetailsFields';
import { ClipPreview } from './ClipPreview';
import { ClipSourceCard } from './ClipSourceCard';
import { DiscardClipGuard } from './DiscardClipGuard';
import { PermissionDeniedState } from './PermissionDeniedState';

const TITLE = 'Upload a clip';

export function UploadScreen(): ReactElement {
  const { team } = useTeamSession();
  const picker = useClipPicker();
  const form = useUploadForm();
  const { selection } = picker;

  if (selection.status === 'denied') {
    return (
      <Screen>
        <StackHeader title={TITLE} onBack={picker.clearSelection} />
        <ScrollContent>
          <PermissionDeniedState
            source={selection.source}
            onRetry={() => picker.pickClip(selection.source)}
          />
        </ScrollContent>
      </Screen>
    );
  }

  const clip = selection.status === 'picked' ? selection.clip : null;
  return (
    <Screen>
      <StackHeader title={TITLE} subtitle={`Only ${team.name} can see it`} />
      <OfflineBanner detail="Your clip uploads when you reconnect." />
      <FormContent>
        {selection.status === 'rejected' && (
          <Notice icon={CircleAlert} tone="danger" message={selection.message} />
        )}
        {clip ? (
          <ClipPreview clip={clip} onReplace={picker.clearSelection} />
        ) : (
          <ClipSourceCard picker={picker} />
        )}
        <ClipDetailsFields control={form.control} />
      </FormContent>
      {clip && (
        <BottomBar>
          <Button
            label="Upload and analyze"
            icon={Upload}
            isLoading={form.isSubmitting}
            onPress={() => form.submit(clip)}
          />
        </BottomBar>
      )}
      <DiscardClipGuard hasClip={clip !== null && !form.isSubmitted} />
    </Screen>
  );
}
