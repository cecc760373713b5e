import { parseCalendarDate } from '@clubform/domain/dates';
import { format } from 'date-fns';
import Plus from 'lucide-react-native/icons/plus';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { TabHeader } from '@/components/ui/Header';
import { OfflineBanner } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Sheet } from '@/components/ui/Sheet';
import { useToday } from '@/hooks/growth/useToday';
import { useTeamSession } from '@/hooks/session/useSession';
import { showToast } from '@/stores/toastStore';
import { GrowthDashboard } from './GrowthDashboard';
import { PracticeLogForm } from './PracticeLogForm';
import { TeamOverview } from './TeamOverview';

const SCOPE_OPTIONS = [
  { value: 'team', label: 'Team' },
  { value: 'self', label: 'Me' },
] as const;

export function GrowthScreen(): ReactElement {
  const { user, isCoach } = useTeamSession();
  const today = useToday();
  const [scope, setScope] = useState<'team' | 'self'>('team');
  const [isLogging, setIsLogging] = useState(false);
  const isTeamShown = isCoach && scope === 'team';

  function finishLogging(): void {
    setIsLogging(false);
    showToast('Practice logged.');
  }

  const emptyState = (
    <EmptyState
      icon={TrendingUp}
      title="Log your first practice."
      description="Your streak, minutes and scores build up here."
    >
      <Button
        label="Add today's practice"
        variant="secondary"
        size="pill"
        onPress={() => setIsLogging(true)}
      />
    </EmptyState>
  );

  return (
    <Screen>
      <TabHeader title="Growth" overline={format(parseCalendarDate(today), 'EEEE, MMMM d')}>
        {!isTeamShown && (
          <Button label="Log practice" icon={Plus} size="pill" onPress={() => setIsLogging(true)} />
        )}
      </TabHeader>
      <OfflineBanner />
      {isCoach && (
        <View className="px-5 pb-2">
          <SegmentedControl
            label="Whose growth"
            options={SCOPE_OPTIONS}
            value={scope}
            onChange={setScope}
          />
        </View>
      )}
      {isTeamShown ? (
        <TeamOverview />
      ) : (
        <GrowthDashboard userId={user.id} emptyState={emptyState} />
      )}
      <Sheet isOpen={isLogging} title="Log practice" onClose={() => setIsLogging(false)}>
        <PracticeLogForm onSaved={finishLogging} />
      </Sheet>
    </Screen>
  );
}
