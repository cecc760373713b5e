import type { AnalysisFailure } from '@clubform/domain/documents/analysis';
import type { Video } from '@clubform/domain/documents/video';
import { MAX_ANALYSIS_RETRY_COUNT } from '@clubform/domain/limits';
import { formatCount } from '@clubform/domain/plural';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import type { MenuItem } from '@/components/ui/MenuSheet';
import { ErrorNotice, Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useOperation } from '@/hooks/queries/useOperation';
import { useTeamSession } from '@/hooks/session/useSession';
import { AskCoachButton } from './AskCoachButton';

function RetryButton({
  video,
  isMainAction,
}: {
  video: Video;
  isMainAction: boolean;
}): ReactElement {
  const retry = useOperation('retryAnalysis');
  const remainingCount = MAX_ANALYSIS_RETRY_COUNT - video.retry_count;
  return (
    <>
      <ErrorNotice error={retry.error} />
      {remainingCount > 0 && (
        <Button
          label="Retry analysis"
          icon={RotateCw}
          variant={isMainAction ? 'accent' : 'secondary'}
          isLoading={retry.isPending}
          onPress={() => retry.mutate({ videoId: video.id })}
        />
      )}
      <Text variant="caption" tone="muted" className="text-center">
        {remainingCount > 0
          ? `${formatCount(remainingCount, 'retry', 'retries')} left`
          : 'No retries left. Try filming it again.'}
      </Text>
    </>
  );
}

interface AnalysisFailureCardProps {
  video: Video;
  failure: AnalysisFailure;
  /** Ways to analyze again with another label or athlete. */
  corrections: MenuItem[];
}

export function AnalysisFailureCard({
  video,
  failure,
  corrections,
}: AnalysisFailureCardProps): ReactElement {
  const isOwner = useTeamSession().user.id === video.owner_id;
  // The same label and athlete give the same result, so a correction comes before a retry.
  const suggestedCorrections = failure.error_code === 'movement_not_found' ? corrections : [];
  // The server deletes an original that it cannot read.
  const isRetryable = failure.error_code !== 'invalid_file';
  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-2">
        <Icon as={TriangleAlert} tone="warning" size={18} />
        <Text role="heading" variant="subheading" className="flex-1">
          No score for this clip
        </Text>
      </View>
      <Text tone="muted">{failure.error}</Text>
      {isOwner && (
        <>
          <Notice icon={Lightbulb} message={failure.tip} />
          {isRetryable && (
            <View className="gap-2">
              {suggestedCorrections.map(({ label, icon, onPress }, index) => (
                <Button
                  key={label}
                  label={label}
                  icon={icon}
                  variant={index === 0 ? 'accent' : 'secondary'}
                  onPress={onPress}
                />
              ))}
              <RetryButton video={video} isMainAction={suggestedCorrections.length === 0} />
            </View>
          )}
        </>
      )}
      <AskCoachButton videoId={video.id} variant="secondary" />
    </Card>
  );
}
