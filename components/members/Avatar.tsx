import { sum } from 'es-toolkit';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { MediaImage } from '@/components/media/MediaImage';
import { Text } from '@/components/ui/Text';
import type { MemberProfile } from '@/hooks/members/useMember';
import { cn } from '@/lib/classNames';

const TINTS = [
  { background: 'bg-info/10', text: 'text-info' },
  { background: 'bg-warning/10', text: 'text-warning' },
  { background: 'bg-success/10', text: 'text-success' },
  { background: 'bg-violet/10', text: 'text-violet' },
  { background: 'bg-accent/15', text: 'text-accent-text' },
];

function getInitials(displayName: string): string {
  const words = displayName.trim().split(/\s+/).slice(0, 2);
  return words.map(([firstCharacter = '']) => firstCharacter.toUpperCase()).join('');
}

interface AvatarProps {
  profile: Pick<MemberProfile, 'userId' | 'displayName' | 'avatarKey'>;
  size?: number;
}

/** The member's photo, or their initials. It is decorative, so put the name beside it. */
export function Avatar({ profile, size = 36 }: AvatarProps): ReactElement {
  const idChecksum = sum([...profile.userId].map((character) => character.charCodeAt(0)));
  const tint = TINTS[idChecksum % TINTS.length];
  return (
    <View
      aria-hidden
      className={cn('items-center justify-center overflow-hidden rounded-full', tint?.background)}
      style={{ width: size, height: size }}
    >
      {profile.avatarKey ? (
        <MediaImage mediaKey={profile.avatarKey} className="h-full w-full" />
      ) : (
        <Text
          allowFontScaling={false}
          className={cn('font-bold', tint?.text)}
          style={{ fontSize: size * 0.36, lineHeight: size * 0.5 }}
        >
          {getInitials(profile.displayName)}
        </Text>
      )}
    </View>
  );
}
