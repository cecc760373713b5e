/** The files that analyzeClip writes to its outputDirectory. */
export const OUTPUT_FILE_NAMES = {
  playback: 'playback.mp4',
  thumbnail: 'thumbnail.jpg',
  keypoints: 'keypoints.json',
} as const;
