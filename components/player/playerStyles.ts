import { StyleSheet } from 'react-native';

/** In points; the class px-5 has the same value. */
export const PAGE_MARGIN = 20;

/** Touches on the video reach the scroll view behind it, while buttons on the video keep theirs. */
export const POINTER_STYLES = StyleSheet.create({
  ignore: { pointerEvents: 'none' },
  childrenOnly: { pointerEvents: 'box-none' },
});

/** The controls share one row of fixed height, which larger text would overflow at 320 pt. */
export const MAX_CONTROL_FONT_SCALE = 1.1;
