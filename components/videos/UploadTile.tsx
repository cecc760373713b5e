import type { ReactElement } from 'react';
import { useTeamSession } from '@/hooks/session/useSession';
import { useUploadProgress } from '@/hooks/uploads/useUploads';
import type { VideoUpload } from '@/services/uploads/videoUpload';
import { ClipFrame, ClipStatus } from './ClipFrame';
import { GridTile } from './GridTile';

export function UploadTile({
  upload,
  onPress,
}: {
  upload: VideoUpload;
  onPress(): void;
}): ReactElement {
  const { user } = useTeamSession();
  const { label, progress } = useUploadProgress(upload);
  return (
    <GridTile
      ownerId={user.id}
      movementLabel={upload.movementLabel}
      practicedOn={upload.practicedOn}
      statusLabel={label}
      onPress={onPress}
    >
      <ClipFrame thumbKey={null} className="aspect-square w-full">
        <ClipStatus
          label={upload.status === 'failed' ? `${label}. Tap to fix.` : label}
          progress={progress}
        />
      </ClipFrame>
    </GridTile>
  );
}
