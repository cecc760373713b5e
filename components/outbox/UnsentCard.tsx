import { formatTimestamp } from '@clubform/domain/dates';
import { capitalize } from 'es-toolkit';
import Copy from 'lucide-react-native/icons/copy';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { copyText } from '@/components/ui/copyText';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useLiveQuery } from '@/hooks/queries/useLiveQuery';
import { useUser } from '@/hooks/session/useSession';
import type { OutboxEntry } from '@/services/outbox/outboxItem';
import { getTeamQuery } from '@/services/session/sessionQueries';
import { OutboxImage } from './OutboxImage';
import { OutboxStatus } from './OutboxStatus';

export function UnsentCard({ entry }: { entry: OutboxEntry }): ReactElement {
  const isMember = useUser().team_ids.includes(entry.team_id);
  const teamQuery = useLiveQuery(isMember ? getTeamQuery(entry.team_id) : null);
  const teamPrefix = teamQuery.status === 'ready' ? `${teamQuery.data.name} · ` : '';
  const { body } = entry;

  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <Text variant="strong">{capitalize(entry.kind)}</Text>
          <Text variant="caption" tone="muted" numberOfLines={1}>
            {teamPrefix + formatTimestamp(entry.created_at)}
          </Text>
        </View>
        {body !== null && (
          <IconButton
            icon={Copy}
            label="Copy text"
            variant="secondary"
            onPress={() => copyText(body)}
          />
        )}
      </View>
      {body !== null && <Text>{body}</Text>}
      {entry.kind === 'message' && entry.image_file_name !== null && (
        <OutboxImage
          fileName={entry.image_file_name}
          progress={entry.progress}
          className="h-32 w-32 rounded-xl"
        />
      )}
      <OutboxStatus entry={entry} isAlwaysDiscardable />
    </Card>
  );
}
