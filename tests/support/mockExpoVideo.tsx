import { useMemo } from 'react';
import { View } from 'react-native';
import { FakeVideoPlayer } from './fakeVideoPlayer';

// expo-video ships no mock: jest.mock('expo-video', () => require('@/tests/support/mockExpoVideo')).

export function useVideoPlayer(source, setup) {
  return useMemo(() => {
    const player = new FakeVideoPlayer(source);
    setup?.(player);
    return player;
  }, [source]);
}

/** A test reaches the player through screen.getByTestId('video-view').props.player. */
export function VideoView(props) {
  return <View testID="video-view" {...props} />;
}
