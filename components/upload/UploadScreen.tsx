import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Upload from 'lucide-react-native/icons/upload';
import type { ReactElement } from 'react';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { Button } from '@/components/ui/Button';
import { StackHeader } from '@/components/ui/Header';
import { Notice, OfflineBanner } from '@/components/ui/Notice';
import { BottomBar, FormContent, Screen } from '@/components/ui/Screen';
import { useTeamSession } from '@/hooks/session/useSession';
import { useClipPicker } from '@/hooks/uploads/useClipPicker';
import { useUploadForm } from '@/hooks/uploads/useUploadForm';
import { ClipDetailsFields } from './ClipDetailsFields';
import { ClipPermissionSheet } from './ClipPermissionSheet';
import { ClipPreview } from './ClipPreview';
import { ClipSourceCard } from './ClipSourceCard';
import { DiscardClipGuard } from './DiscardClipGuard';
import { ReplaceClipButton } from './ReplaceClipButton';

export function UploadScreen(): ReactElement {
  const { team } = useTeamSession();
  const picker = useClipPicker();
  const form = useUploadForm();
  const { clip, failure } = picker;

  return (
    <Screen>
      <StackHeader title="Upload a clip" subtitle={`Only ${team.name} can see it`} />
      <OfflineBanner detail="Your clip uploads when you reconnect." />
      <FormContent>
        {failure?.status === 'rejected' && (
          <Notice
            icon={CircleAlert}
            tone="danger"
            message={clip ? `${failure.message} Your earlier clip is still here.` : failure.message}
          />
        )}
        {clip ? (
          <ClipPreview key={clip.uri} clip={clip} action={<ReplaceClipButton picker={picker} />} />
        ) : (
          <ClipSourceCard picker={picker} />
        )}
        <ClipDetailsFields control={form.control} />
      </FormContent>
      {clip && (
        <KeyboardStickyView>
          <BottomBar>
            <Button
              label="Upload and analyze"
              icon={Upload}
              isLoading={form.isSubmitting}
              disabled={picker.pendingSource !== null}
              onPress={() => form.submit(clip)}
            />
          </BottomBar>
        </KeyboardStickyView>
      )}
      <ClipPermissionSheet picker={picker} />
      <DiscardClipGuard hasClip={clip !== null && !form.isSubmitted} />
    </Screen>
  );
}
