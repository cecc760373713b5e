import type { Analysis } from '@clubform/domain/documents/analysis';
import type { Video } from '@clubform/domain/documents/video';
import type { ReactElement } from 'react';
import { ScoreCard } from '@/components/analysis/ScoreCard';
import { Card } from '@/components/ui/Card';
import type { MenuItem } from '@/components/ui/MenuSheet';
import { ErrorState } from '@/components/ui/QueryFallback';
import { hasFinishedAnalysis } from '@/hooks/analysis/useVideoAnalysis';
import type { QueryResult } from '@/hooks/queries/useLiveQuery';
import { AnalysisFailureCard } from './AnalysisFailureCard';
import { AnalysisProgressCard } from './AnalysisProgressCard';
import { ScoreCardSkeleton } from './VideoDetailSkeleton';

interface AnalysisSummaryProps {
  video: Video;
  query: QueryResult<Analysis>;
  corrections: MenuItem[];
}

/** The card that states the analysis status: progress, score or failure. */
export function AnalysisSummary({ video, query, corrections }: AnalysisSummaryProps): ReactElement {
  if (!hasFinishedAnalysis(video)) return <AnalysisProgressCard video={video} />;
  if (query.status === 'loading') return <ScoreCardSkeleton />;
  if (query.status !== 'ready') {
    return (
      <Card className="p-0">
        <ErrorState error={query.status === 'error' ? query.error : null} onRetry={query.refresh} />
      </Card>
    );
  }
  if (query.data.error === null) return <ScoreCard video={video} analysis={query.data} />;
  return <AnalysisFailureCard video={video} failure={query.data} corrections={corrections} />;
}
