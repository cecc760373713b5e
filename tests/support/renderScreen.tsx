import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { act, render } from '@testing-library/react-native';
import { useLocalSearchParams } from 'expo-router';
import { AppProviders } from '@/components/shell/AppProviders';
import { NativeDatePicker } from '@/components/ui/NativeDatePicker';
import { TeamSessionContext, UserContext } from '@/hooks/session/useSession';
import { ServicesContext } from '@/hooks/useServices';
import { createLiveQueryClient } from '@/services/liveQuery/liveQueryClient';
import { createQueryCache } from '@/services/liveQuery/queryCache';
import { useSessionStore } from '@/stores/sessionStore';

export const TEAM_ID = 'team-1';

function createMember(user_id, display_name, role) {
  const defaults = { team_id: TEAM_ID, position: null, avatar_key: null, joined_at: 0 };
  return { ...defaults, user_id, display_name, role };
}

export const MEMBERS = {
  player: createMember('player', 'Maya Ortiz', 'player'),
  teammate: createMember('teammate', 'Jun Tanaka', 'player'),
  coach: createMember('coach', 'Dana Kim', 'coach'),
};

function createSession(member, userOverrides) {
  const user = {
    id: member.user_id,
    display_name: member.display_name,
    avatar_key: null,
    notification_settings: { analysis: true, comments: true, messages: true },
    blocked_user_ids: [],
    account_type: member.role,
    time_zone: 'UTC',
    team_ids: [TEAM_ID],
    rules_accepted_at: 0,
    coach_model_consent_at: null,
    created_at: 0,
    ...userOverrides,
  };
  const team = {
    id: TEAM_ID,
    name: 'Northside Basketball',
    sport: 'basketball',
    member_count: 3,
    created_by: 'coach',
    created_at: 0,
  };
  return { user, team, member, isCoach: member.role === 'coach' };
}

function deliverResult(observer, result) {
  if (result === undefined) return;
  if (result === null) observer.onMissing();
  else if (result instanceof Error) observer.onError(result);
  else observer.onData(() => result);
}

/**
 * Renders element with the app's providers, as a member of MEMBERS.
 *
 * queries is a list of [live query, result]: data, null for a missing document, or an Error.
 * An unlisted query stays loading. operations maps an operation's name to its implementation.
 */
export async function renderScreen(element, options = {}) {
  const { as = 'player', user, params = {}, queries = [], operations = {} } = options;
  const session = createSession(MEMBERS[as], user);
  const membersById = Object.values(MEMBERS).map((member) => [member.user_id, [member]]);
  const results = new Map([
    ['members-by-id', Object.fromEntries(membersById)],
    ...queries.map(([query, result]) => [query.key, result]),
  ]);
  const observers = new Map();

  function connectQuery(query, observer) {
    observers.set(query.key, observer);
    deliverResult(observer, results.get(query.key));
    return { unsubscribe: () => observers.delete(query.key) };
  }

  const services = {
    auth: { currentUser: { uid: session.user.id, email: 'maya@school.example' } },
    db: {},
    callOperation: jest.fn(async (name, input) => operations[name](input)),
    liveQueries: createLiveQueryClient(connectQuery, createQueryCache(AsyncStorage)),
    mediaStore: { getReadUrl: async (key) => `https://media.example/${key}` },
    imageCache: { findUri: async () => null, clear: async () => {} },
    pushDevice: { getPermission: async () => 'granted' },
    pickerDurationUnitSec: 0.001,
    DatePicker: NativeDatePicker,
    contactEmail: 'help@school.example',
    ...options.services,
  };

  await AsyncStorage.clear();
  onlineManager.setOnline(options.isOnline ?? true);
  useSessionStore.setState({ userId: session.user.id });
  useLocalSearchParams.mockReturnValue(params);
  render(
    <ServicesContext value={services}>
      <AppProviders>
        <UserContext value={session.user}>
          <TeamSessionContext value={session}>{element}</TeamSessionContext>
        </UserContext>
      </AppProviders>
    </ServicesContext>,
  );
  await act(async () => {});

  /** Delivers a later result, as a Firestore listener would. */
  function emitResult(query, result) {
    results.set(query.key, result);
    return act(async () => deliverResult(observers.get(query.key), result));
  }

  return { services, emitResult };
}
