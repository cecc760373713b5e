import type { VideoPlayer } from 'expo-video';

/** Overrides two defaults of iOS on a new player. */
export function configurePlayer(player: VideoPlayer): void {
  // "doNotMix" stops the user's music for a muted clip too.
  player.audioMixingMode = 'auto';
  // AirPlay would move the picture to another screen and leave the skeleton on this one.
  player.allowsExternalPlayback = false;
}
