import { formatPracticeDate } from '@clubform/domain/dates';
import type { MovementHistory } from '@clubform/domain/growth/scores';
import { router } from 'expo-router';
import Columns2 from 'lucide-react-native/icons/columns-2';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { SectionHeading } from '@/components/ui/Header';
import { Icon } from '@/components/ui/Icon';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';

function PersonalBest({ history }: { history: MovementHistory }): ReactElement {
  const { label, first, latest, best } = history;
  return (
    <View>
      <ListRow
        leading={<Icon as={Trophy} tone="accent-text" />}
        label={label}
        description={formatPracticeDate(best.practicedOn)}
        trailing={
          <Text variant="heading" isNumeric>
            {best.score}
          </Text>
        }
        onPress={() => router.push(`/videos/${best.id}`)}
      />
      {first !== latest && (
        <View className="-mt-1 flex-row pb-2 pl-12 pr-4">
          <Chip
            icon={Columns2}
            label={`First ${first.score} vs latest ${latest.score}`}
            onPress={() => router.push(`/compare?first=${first.id}&second=${latest.id}`)}
          />
        </View>
      )}
    </View>
  );
}

export function PersonalBests({
  histories,
}: {
  histories: MovementHistory[];
}): ReactElement | null {
  if (histories.length === 0) return null;
  return (
    <>
      <SectionHeading title="Personal bests" />
      <ListGroup>
        {histories.map((history) => (
          <PersonalBest key={history.movementKey} history={history} />
        ))}
      </ListGroup>
    </>
  );
}
