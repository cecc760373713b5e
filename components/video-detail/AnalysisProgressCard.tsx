import type { Video } from '@clubform/domain/documents/video';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { navigateBack } from '@/components/ui/navigateBack';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { describeVideoStatus } from '@/components/videos/describeVideoStatus';
import { UploadControls } from '@/components/videos/UploadControls';
import { useAnnouncement } from '@/hooks/platform/useAnnouncement';
import { useIsOnline } from '@/hooks/platform/useIsOnline';
import { useVideoUpload } from '@/hooks/uploads/useUploads';

function describeStep({ status }: Video, isOnline: boolean): string {
  if (!isOnline) return 'The result shows here once you reconnect.';
  if (status === 'uploading') return 'The phone that filmed this clip is still sending it.';
  if (status === 'uploaded') return 'The clip is uploaded and in line. You can leave this screen.';
  return 'Following the movement frame by frame. You can leave this screen.';
}

export function AnalysisProgressCard({ video }: { video: Video }): ReactElement {
  const upload = useVideoUpload(video.id);
  const isOnline = useIsOnline();
  const statusLabel = describeVideoStatus(video);
  useAnnouncement(statusLabel);
  if (upload && video.status === 'uploading') {
    return (
      <Card>
        <UploadControls upload={upload} onCancelled={navigateBack} />
      </Card>
    );
  }

  return (
    <Card className="gap-2.5">
      <View className="flex-row items-center justify-between gap-3">
        <Text role="heading" variant="subheading" className="shrink">
          {statusLabel}
        </Text>
        {video.status === 'analyzing' && (
          <Text variant="subheading" tone="accent-text" isNumeric>
            {`${Math.round(100 * video.analysis_progress)}%`}
          </Text>
        )}
      </View>
      {video.status !== 'uploading' && (
        <ProgressBar fraction={video.analysis_progress} label="Analysis progress" />
      )}
      <Text variant="label" tone="muted" className="font-normal">
        {describeStep(video, isOnline)}
      </Text>
    </Card>
  );
}
