export interface Keypoint {
  /** Rendition pixels; y points down. */
  x: number;
  y: number;
  confidence: number;
}

/** Metres from the mid-hip, with x and y along the image's axes and z away from the camera. */
export interface WorldPoint {
  x: number;
  y: number;
  z: number;
}

/** Both arrays are indexed by JOINT. */
export interface Pose {
  keypoints: Keypoint[];
  worldPoints: WorldPoint[];
}

/** The athlete's filtered pose in every frame of the rendition. */
export interface PoseTrack {
  fps: number;
  width: number;
  height: number;
  /** null where the athlete is not visible. */
  poses: (Pose | null)[];
  /** The first frame of each shot after the first. */
  sceneCutFrameIndexes: number[];
}
