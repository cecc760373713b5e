import { formatPracticeDate } from '@clubform/domain/dates';
import type { PracticeLog } from '@clubform/domain/documents/practiceLog';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { SectionHeading } from '@/components/ui/Header';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { RowListSkeleton } from '@/components/ui/Skeleton';
import { useLiveQuery } from '@/hooks/queries/useLiveQuery';
import { useTeamSession } from '@/hooks/session/useSession';
import { getPracticeLogsQuery } from '@/services/growth/growthQueries';
import { EditPracticeLogSheet } from './EditPracticeLogSheet';

export function RecentPractice({ userId }: { userId: string }): ReactElement | null {
  const { team, user } = useTeamSession();
  const logs = useLiveQuery(getPracticeLogsQuery(team.id, userId));
  const [editedLog, setEditedLog] = useState<PracticeLog | null>(null);

  if (logs.status !== 'ready') {
    return <QueryFallback query={logs} skeleton={<RowListSkeleton rowCount={3} />} />;
  }
  return (
    <>
      {logs.data.length > 0 && (
        <>
          <SectionHeading title="Recent practice" />
          <ListGroup>
            {logs.data.map((log) => (
              <ListRow
                key={log.id}
                label={formatPracticeDate(log.practiced_on)}
                description={log.note ?? (log.video_id ? 'Added with a clip' : undefined)}
                value={`${log.minutes} min`}
                onPress={userId === user.id ? () => setEditedLog(log) : undefined}
              />
            ))}
          </ListGroup>
        </>
      )}
      {logs.hasMore && <Button label="Show earlier" variant="secondary" onPress={logs.loadMore} />}
      {editedLog && <EditPracticeLogSheet log={editedLog} onClose={() => setEditedLog(null)} />}
    </>
  );
}
