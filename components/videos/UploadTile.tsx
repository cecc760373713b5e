import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactElement } from 'react';
import { useTeamSession } from '@/hooks/session/useSession';
import { useUploadProgress } from '@/hooks/uploads/useUploads';
import type { VideoUpload } from '@/services/uploads/videoUpload';
import { ClipFrame } from './ClipFrame';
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
  const hasFailed = upload.status === 'failed';
  return (
    <GridTile
      ownerId={user.id}
      movementLabel={upload.movementLabel}
      practicedOn={upload.practicedOn}
      statusLabel={label}
      onPress={onPress}
    >
      <ClipFrame
        thumbKey={null}
        placeholderIcon={hasFailed ? CircleAlert : CloudUpload}
        status={{ label: hasFailed ? `${label}\nTap to fix` : label, progress }}
        className="aspect-square w-full"
      />
    </GridTile>
  );
}
