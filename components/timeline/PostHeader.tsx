import { formatPracticeDate } from '@clubform/domain/dates';
import type { Post } from '@clubform/domain/documents/post';
import { truncateText } from '@clubform/domain/truncateText';
import { compact } from 'es-toolkit';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Avatar } from '@/components/members/Avatar';
import { MemberName } from '@/components/members/MemberName';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useMember } from '@/hooks/members/useMember';

const MAX_SHOWN_POSITION_LENGTH = 20;

function describePractice(practicedOn: string): string {
  const day = formatPracticeDate(practicedOn);
  return `Practiced ${['Today', 'Yesterday'].includes(day) ? day.toLowerCase() : day}`;
}

interface PostHeaderProps {
  post: Post;
  onOpenMenu?(): void;
}

export function PostHeader({ post, onOpenMenu }: PostHeaderProps): ReactElement {
  const author = useMember(post.author_id);
  const details = compact([
    author.position && truncateText(author.position, MAX_SHOWN_POSITION_LENGTH),
    describePractice(post.practiced_on),
    post.edited_at !== null && 'Edited',
  ]).join(' · ');

  return (
    <View className="min-h-11 flex-row items-center gap-3">
      <Avatar profile={author} />
      <View className="flex-1">
        <MemberName profile={author} />
        <Text variant="caption" tone="muted">
          {details}
        </Text>
      </View>
      {onOpenMenu && (
        <IconButton
          icon={Ellipsis}
          label={`Options for ${author.displayName}'s post`}
          onPress={onOpenMenu}
          className="-mx-3"
        />
      )}
    </View>
  );
}
