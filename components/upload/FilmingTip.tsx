import { getFilmingTip, matchMovement } from '@clubform/domain/movements';
import type { Sport } from '@clubform/domain/sports';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

export function FilmingTip({ label, sport }: { label: string; sport: Sport }): ReactElement {
  const isGeneralCheck = label.trim() !== '' && matchMovement(label, sport) === null;
  return (
    <Card className="flex-row gap-3">
      <Icon as={Lightbulb} tone="warning" />
      <View className="flex-1 gap-1">
        <Text variant="strong">Filming tip</Text>
        <Text variant="label" tone="muted" className="font-normal">
          {getFilmingTip(label, sport)}
          {isGeneralCheck && ' This movement gets a general check of balance, range and rhythm.'}
        </Text>
      </View>
    </Card>
  );
}
