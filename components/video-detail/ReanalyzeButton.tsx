import type { Video } from '@clubform/domain/documents/video';
import { MAX_REANALYSIS_COUNT } from '@clubform/domain/limits';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { ErrorNotice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';

interface ReanalyzeButtonProps {
  video: Video;
  request: { isPending: boolean; error: Error | null };
  isDisabled: boolean;
  onPress(): void;
}

export function ReanalyzeButton({
  video,
  request,
  isDisabled,
  onPress,
}: ReanalyzeButtonProps): ReactElement {
  const remainingCount = MAX_REANALYSIS_COUNT - video.reanalysis_count;
  return (
    <View className="gap-2">
      <ErrorNotice error={request.error} />
      <Button
        label="Analyze again"
        disabled={isDisabled || remainingCount <= 0}
        isLoading={request.isPending}
        onPress={onPress}
      />
      <Text variant="caption" tone="muted" className="text-center">
        {remainingCount > 0
          ? `This replaces the current result. ${remainingCount} of ${MAX_REANALYSIS_COUNT} changes left.`
          : 'This clip has no changes left. Upload it again to start over.'}
      </Text>
    </View>
  );
}
