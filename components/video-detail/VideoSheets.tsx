import type { Analysis } from '@clubform/domain/documents/analysis';
import type { Video } from '@clubform/domain/documents/video';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ClipPicker } from '@/components/compare/ClipPicker';
import { BlockSheet } from '@/components/moderation/BlockSheet';
import { ReportSheet } from '@/components/moderation/ReportSheet';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { MenuSheet } from '@/components/ui/MenuSheet';
import { Sheet } from '@/components/ui/Sheet';
import { AthletePicker } from './AthletePicker';
import { MovementForm } from './MovementForm';
import type { VideoActions } from './useVideoActions';

interface VideoSheetsProps {
  video: Video;
  analysis: Analysis | null;
  actions: VideoActions;
  onDelete(): Promise<unknown>;
}

export function VideoSheets({
  video,
  analysis,
  actions,
  onDelete,
}: VideoSheetsProps): ReactElement {
  const { openSheet, setOpenSheet, menuItems } = actions;
  const close = (): void => setOpenSheet(null);

  function openComparison(secondVideoId: string): void {
    close();
    router.push(`/compare?first=${video.id}&second=${secondVideoId}`);
  }

  return (
    <>
      <MenuSheet
        isOpen={openSheet === 'menu'}
        title="Video options"
        items={menuItems}
        onClose={close}
      />
      <Sheet isOpen={openSheet === 'compare'} title="Compare with" onClose={close}>
        <ClipPicker video={video} onPick={openComparison} />
      </Sheet>
      <Sheet isOpen={openSheet === 'label'} title="Change movement" onClose={close}>
        <MovementForm video={video} onDone={close} />
      </Sheet>
      {video.rendition && analysis?.detected_people && (
        <Sheet isOpen={openSheet === 'athlete'} title="Pick the right person" onClose={close}>
          <AthletePicker
            video={video}
            rendition={video.rendition}
            people={analysis.detected_people}
            onDone={close}
          />
        </Sheet>
      )}
      <ConfirmSheet
        isOpen={openSheet === 'delete'}
        title="Delete this video?"
        message="The video, its analysis, comments, reactions and AI coach chats will be gone for everyone. Posts that shared it keep their text. This can't be undone."
        confirmLabel="Delete"
        onConfirm={onDelete}
        onClose={close}
      />
      <ReportSheet
        content={openSheet === 'report' ? { type: 'video', id: video.id } : null}
        onClose={close}
      />
      <BlockSheet userId={openSheet === 'block' ? video.owner_id : null} onClose={close} />
    </>
  );
}
