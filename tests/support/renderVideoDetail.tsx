import { act, screen } from '@testing-library/react-native';
import { VideoDetailScreen } from '@/components/video-detail/VideoDetailScreen';
import { buildKeypointFile, buildScoredAnalysis, buildScoredVideo } from './analysisFixtures';
import { getAnalysisQuery, getVideoQuery } from '@/services/videos/videoQueries';
import { renderScreen, TEAM_ID } from './renderScreen';

export function serveKeypoints() {
  global.fetch = jest.fn(async () => ({ ok: true, json: async () => buildKeypointFile() }));
}

export function listVideoQueries(video, analysis) {
  return [
    [getVideoQuery(TEAM_ID, video.id), video],
    [getAnalysisQuery(TEAM_ID, video.id), analysis],
  ];
}

/** Waits for the mounted players, lets them finish loading, and returns them. */
export async function loadPlayers() {
  const players = (await screen.findAllByTestId('video-view')).map((view) => view.props.player);
  await act(async () => players.forEach((player) => player.finishLoading()));
  return players;
}

/** Takes the options of renderScreen, and fields of the video. The test must mock expo-video. */
export async function renderVideoDetail({
  video: videoFields,
  analysis = buildScoredAnalysis(),
  queries = [],
  params,
  ...options
} = {}) {
  const video = buildScoredVideo(videoFields);
  serveKeypoints();
  const rendered = await renderScreen(<VideoDetailScreen />, {
    params: { videoId: video.id, ...params },
    queries: [...listVideoQueries(video, analysis), ...queries],
    ...options,
  });
  const [player] = video.rendition ? await loadPlayers() : [];
  return { ...rendered, video, player };
}
