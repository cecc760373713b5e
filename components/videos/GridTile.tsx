import { formatPracticeDate } from '@clubform/domain/dates';
import { compact } from 'es-toolkit';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { SpringPressable } from '@/components/ui/SpringPressable';
import { Text } from '@/components/ui/Text';
import { useMember } from '@/hooks/members/useMember';
import { useTeamSession } from '@/hooks/session/useSession';
import { getFirstName } from './shortNames';

interface GridTileProps {
  ownerId: string;
  movementLabel: string;
  practicedOn: string;
  /** What the picture's badges say, for screen readers. */
  statusLabel: string;
  onPress(): void;
  /** The picture. */
  children: ReactNode;
}

export function GridTile(props: GridTileProps): ReactElement {
  const { ownerId, movementLabel, practicedOn, statusLabel, onPress, children } = props;
  const { isCoach } = useTeamSession();
  const owner = useMember(ownerId);
  const ownerName = owner.hasLeft ? owner.displayName : getFirstName(owner.displayName);
  const date = formatPracticeDate(practicedOn);

  return (
    <View className="px-1.5 pb-4">
      <SpringPressable
        aria-label={compact([movementLabel, isCoach && owner.displayName, date, statusLabel]).join(
          ', ',
        )}
        onPress={onPress}
      >
        {children}
        <Text variant="strong" numberOfLines={1} className="mt-2">
          {movementLabel}
        </Text>
        <View className="flex-row">
          {isCoach && (
            <Text variant="caption" tone="muted" numberOfLines={1} className="shrink">
              {ownerName}
            </Text>
          )}
          <Text variant="caption" tone="muted" numberOfLines={1} className="shrink-0">
            {isCoach && ownerName !== '' ? `\u00A0· ${date}` : date}
          </Text>
        </View>
      </SpringPressable>
    </View>
  );
}
