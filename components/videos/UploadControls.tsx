import { AppError, getErrorMessage, type ErrorCode } from '@clubform/domain/errors';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Confirmation } from '@/components/ui/Confirmation';
import { Notice } from '@/components/ui/Notice';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { useUploadProgress } from '@/hooks/uploads/useUploads';
import type { VideoUpload } from '@/services/uploads/videoUpload';
import { showErrorToast, showToast } from '@/stores/toastStore';
import { cancelUpload, retryUpload } from '@/stores/uploadStore';

function describeFailure(errorCode: ErrorCode): string {
  if (errorCode === 'not_found')
    return 'This upload expired or was deleted. Try again to start over.';
  return getErrorMessage(new AppError(errorCode, 'the upload failed'));
}

interface UploadControlsProps {
  upload: VideoUpload;
  onCancelled?(): void;
}

/** The progress or failure of an upload from this device, with Try again and Discard clip. */
export function UploadControls({ upload, onCancelled }: UploadControlsProps): ReactElement {
  const { label, progress = 0 } = useUploadProgress(upload);
  const [isConfirming, setIsConfirming] = useState(false);

  async function discardUpload(): Promise<void> {
    await cancelUpload(upload.id);
    showToast('Clip discarded.');
    onCancelled?.();
  }

  if (isConfirming) {
    return (
      <View className="gap-4">
        <Confirmation
          message="This clip won't be uploaded. If you recorded it in Clubform, it will be lost."
          confirmLabel="Discard"
          onConfirm={discardUpload}
          onConfirmed={() => setIsConfirming(false)}
          onCancel={() => setIsConfirming(false)}
        />
      </View>
    );
  }
  return (
    <View className="gap-4">
      {upload.errorCode ? (
        <Notice icon={CircleAlert} tone="danger" message={describeFailure(upload.errorCode)} />
      ) : (
        <View className="gap-2">
          <Text variant="strong" isNumeric>
            {label}
          </Text>
          <ProgressBar fraction={progress} label={label} />
          <Text variant="caption" tone="muted">
            You can keep using Clubform. If you close it or lose your connection, the upload pauses
            and picks up when you're back.
          </Text>
        </View>
      )}
      <View className="gap-2">
        {upload.errorCode && upload.errorCode !== 'file_missing' && (
          <Button
            label="Try again"
            onPress={() => void retryUpload(upload.id).catch(showErrorToast)}
          />
        )}
        <Button label="Discard clip" variant="danger" onPress={() => setIsConfirming(true)} />
      </View>
    </View>
  );
}
