import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SkeletonBlock } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import type { MemberProfile } from '@/hooks/members/useMember';
import { CoachBadge } from './CoachBadge';

/** A name on one line. The coach badge follows it, on a second line when both do not fit. */
export function MemberName({ profile }: { profile: MemberProfile }): ReactElement {
  if (profile.displayName === '') return <SkeletonBlock className="my-1 h-3.5 w-24" />;
  return (
    <View className="shrink flex-row flex-wrap items-center gap-x-2">
      <Text
        variant="strong"
        tone={profile.hasLeft ? 'muted' : 'foreground'}
        numberOfLines={1}
        className="shrink"
      >
        {profile.displayName}
      </Text>
      {profile.isCoach && <CoachBadge />}
    </View>
  );
}
