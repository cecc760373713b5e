export const LANDMARKER_FILE_NAME = 'blazepose-full.onnx';
export const DETECTOR_FILE_NAME = 'movenet-multipose.onnx';

/** Stored with each analysis. */
export const POSE_MODEL_NAME = 'blazepose-full+movenet-multipose';
