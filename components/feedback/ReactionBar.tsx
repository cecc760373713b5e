import {
  reactionKindSchema,
  type FeedbackCounts,
  type FeedbackTarget,
  type ReactionKind,
} from '@clubform/domain/documents/feedback';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import type { LucideIcon } from 'lucide-react-native';
import BicepsFlexed from 'lucide-react-native/icons/biceps-flexed';
import Flame from 'lucide-react-native/icons/flame';
import Hand from 'lucide-react-native/icons/hand';
import ThumbsUp from 'lucide-react-native/icons/thumbs-up';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { SpringPressable } from '@/components/ui/SpringPressable';
import { Text } from '@/components/ui/Text';
import { useReaction } from '@/hooks/feedback/useReaction';
import { cn } from '@/lib/classNames';

const REACTIONS: Record<ReactionKind, { label: string; icon: LucideIcon }> = {
  fire: { label: 'Fire', icon: Flame },
  like: { label: 'Like', icon: ThumbsUp },
  clap: { label: 'Clap', icon: Hand },
  muscle: { label: 'Strong', icon: BicepsFlexed },
};

interface ReactionBarProps {
  target: FeedbackTarget;
  /** The post or video itself. */
  counts: FeedbackCounts;
}

function ReactionChip({
  target,
  counts,
  kind,
}: ReactionBarProps & { kind: ReactionKind }): ReactElement {
  const { count, isActive, toggleReaction } = useReaction(target, counts, kind);
  const { label, icon } = REACTIONS[kind];
  const tone = isActive ? 'accent-text' : 'foreground';

  function handlePress(): void {
    toggleReaction();
    impactAsync(ImpactFeedbackStyle.Light).catch(console.warn);
  }

  return (
    <SpringPressable
      role="checkbox"
      aria-checked={isActive}
      aria-label={`${label}, ${count}`}
      onPress={handlePress}
      className="min-h-11 justify-center"
    >
      <View
        className={cn(
          'min-h-8 min-w-11 flex-row items-center justify-center gap-1 rounded-full border px-2',
          isActive ? 'border-accent/50 bg-accent/15' : 'border-transparent bg-raised',
        )}
      >
        <Icon as={icon} tone={tone} size={16} />
        {count > 0 && (
          <Text variant="label" tone={tone} isNumeric>
            {count}
          </Text>
        )}
      </View>
    </SpringPressable>
  );
}

export function ReactionBar(props: ReactionBarProps): ReactElement {
  return (
    <View className="shrink flex-row flex-wrap gap-x-1.5">
      {reactionKindSchema.options.map((kind) => (
        <ReactionChip key={kind} kind={kind} {...props} />
      ))}
    </View>
  );
}
