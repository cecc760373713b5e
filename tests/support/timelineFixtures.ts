import { ZERO_FEEDBACK_COUNTS } from '@clubform/domain/documents/feedback';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act } from '@testing-library/react-native';
import { clearDrafts } from '@/stores/draftStore';
import { startOutbox } from '@/stores/outboxStore';
import { useReactionStore } from '@/stores/reactionStore';
import { TEAM_ID } from './renderScreen';

// Documents as the app holds them after parsing, for component tests.

export function createPost(fields = {}) {
  return {
    id: 'post-1',
    team_id: TEAM_ID,
    author_id: 'teammate',
    body: 'Good practice today.',
    video_id: null,
    practiced_on: '2025-03-04',
    ...ZERO_FEEDBACK_COUNTS,
    created_at: 1000,
    edited_at: null,
    deleted_at: null,
    ...fields,
  };
}

export function createComment(fields = {}) {
  return {
    id: 'comment-1',
    team_id: TEAM_ID,
    target_type: 'video',
    target_id: 'video-1',
    author_id: 'teammate',
    body: 'Nice work!',
    t_sec: null,
    created_at: 1000,
    ...fields,
  };
}

export function createAttachedVideo(fields = {}) {
  return {
    id: 'video-1',
    team_id: TEAM_ID,
    owner_id: 'player',
    thumb_key: null,
    rendition: null,
    duration_s: 20,
    movement_label: 'Squat',
    practiced_on: '2025-02-01',
    status: 'analyzed',
    score: 82,
    ...fields,
  };
}

/** Runs player's real outbox in each test of the file. Returns its send, which never settles. */
export function runOutboxInEachTest() {
  const send = jest.fn();
  let stopOutbox;
  beforeEach(async () => {
    clearDrafts();
    useReactionStore.setState({}, true);
    await AsyncStorage.clear();
    send.mockReset().mockReturnValue(new Promise(() => {}));
    stopOutbox = startOutbox('player', { send, deleteFiles: async () => {} });
  });
  afterEach(() => act(async () => stopOutbox()));
  return send;
}
