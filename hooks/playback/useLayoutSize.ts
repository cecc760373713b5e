import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type { Size } from '@/lib/playback/videoLayout';

/** Returns a view's size, which is zero until it is measured, and its onLayout handler. */
export function useLayoutSize(): [Size, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Size>({ width: 0, height: 0 });

  function onLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A screen that is hidden behind another can report a zero size.
    if (layout.width > 0) setSize({ width: layout.width, height: layout.height });
  }

  return [size, onLayout];
}
