import { formatPracticeDate } from '@clubform/domain/dates';
import {
  countPracticeDays,
  findLastPracticeDate,
  getWeekStart,
  listWeekDates,
} from '@clubform/domain/growth/practiceDays';
import {
  computeScoreTrend,
  countVideosNeedingFeedback,
  type ScoreTrend,
} from '@clubform/domain/growth/scores';
import { formatCount } from '@clubform/domain/plural';
import { router } from 'expo-router';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Avatar } from '@/components/members/Avatar';
import { MemberName } from '@/components/members/MemberName';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import type { PlayerPractice } from '@/hooks/growth/useTeamOverview';
import { toMemberProfile } from '@/hooks/members/useMember';
import { cn } from '@/lib/classNames';

function TrendBadge({ label, score, change }: ScoreTrend): ReactElement {
  const text = `${label} ${score}`;
  if (!change) return <Badge label={text} />;
  return change > 0 ? (
    <Badge icon={TrendingUp} tone="success" label={`${text} · up ${change}`} />
  ) : (
    <Badge icon={TrendingDown} label={`${text} · down ${-change}`} />
  );
}

export function PlayerOverviewCard({
  member,
  days,
  today,
}: PlayerPractice & { today: string }): ReactElement {
  const profile = toMemberProfile(member);
  const weekStart = getWeekStart(today);
  const lastDate = findLastPracticeDate(days);
  const trend = computeScoreTrend(days);
  const feedbackCount = countVideosNeedingFeedback(days);
  return (
    <Pressable
      role="button"
      className="mb-3 active:opacity-70"
      onPress={() => router.push(`/team/players/${member.user_id}`)}
    >
      <Card className="gap-3">
        <View className="flex-row items-center gap-3">
          <Avatar profile={profile} size={40} />
          <View className="flex-1">
            <MemberName profile={profile} />
            <Text variant="caption" tone="muted">
              {lastDate ? `Last practice: ${formatPracticeDate(lastDate)}` : 'No recent practice'}
            </Text>
          </View>
        </View>
        <View className="flex-row items-center gap-1">
          {listWeekDates(weekStart).map((date) => (
            <View
              key={date}
              className={cn('h-1.5 flex-1 rounded-full', date in days ? 'bg-accent' : 'bg-raised')}
            />
          ))}
          <Text variant="caption" tone="muted" className="ml-2 min-w-28 text-right">
            {formatCount(countPracticeDays(days, weekStart), 'day')} this week
          </Text>
        </View>
        {(trend || feedbackCount > 0) && (
          <View className="flex-row flex-wrap gap-2">
            {trend && <TrendBadge {...trend} />}
            {feedbackCount > 0 && (
              <Badge
                icon={MessageCircle}
                tone="accent-text"
                label={`${formatCount(feedbackCount, 'clip')} to review`}
              />
            )}
          </View>
        )}
      </Card>
    </Pressable>
  );
}
