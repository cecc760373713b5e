import { StyleSheet } from 'react-native';

/** Touches on the video reach the scroll view behind it, while buttons on the video keep theirs. */
export const POINTER_STYLES = StyleSheet.create({
  ignore: { pointerEvents: 'none' },
  childrenOnly: { pointerEvents: 'box-none' },
});
