import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { Keyboard, ScrollView, TextInput, View } from 'react-native';
import { useBottomPadding } from './Screen';

// Leaves room for the label above the field.
const FOCUSED_FIELD_MARGIN = 40;

/** A sheet's scrolling content. When the keyboard opens, it shows the focused field and what follows. */
export function SheetContent({ children }: { children: ReactNode }): ReactElement {
  const paddingBottom = useBottomPadding() + 8;
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);

  // The keyboard shrinks the sheet, and iOS does not scroll a field that this has hidden.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      if (!contentRef.current) return;
      TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (_x, y) =>
        scrollRef.current?.scrollTo({ y: y - FOCUSED_FIELD_MARGIN }),
      );
    });
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView ref={scrollRef} tabIndex={0} keyboardShouldPersistTaps="handled">
      <View ref={contentRef} collapsable={false} className="gap-4 px-5" style={{ paddingBottom }}>
        {children}
      </View>
    </ScrollView>
  );
}
