import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  useKeyboardState,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { cn } from '@/lib/classNames';
import { DotGrid } from './DotGrid';

const FILL = { flex: 1 };
// Leaves room for a hint and the submit button below the last field.
const FOCUSED_FIELD_MARGIN = 112;

interface ScreenProps {
  /** Shrinks the screen above the keyboard. Set it when a BottomBar holds an input or button. */
  avoidsKeyboard?: boolean;
  children: ReactNode;
}

/** The root of every screen: background, dot grid and top safe area. */
export function Screen({ avoidsKeyboard = false, children }: ScreenProps): ReactElement {
  const { top } = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-background" style={{ paddingTop: top }}>
      <DotGrid />
      <KeyboardAvoidingView
        behavior="padding"
        enabled={avoidsKeyboard}
        automaticOffset
        style={FILL}
      >
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}

interface ScrollContentProps {
  className?: string;
  children: ReactNode;
}

function PaddedContent({ className, children }: ScrollContentProps): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    <View className={cn('grow gap-3 px-5 pt-1', className)} style={{ paddingBottom: bottom + 24 }}>
      {children}
    </View>
  );
}

/** Scrolling content with the page margins. */
export function ScrollContent(props: ScrollContentProps): ReactElement {
  return (
    <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerClassName="grow">
      <PaddedContent {...props} />
    </ScrollView>
  );
}

/** ScrollContent that keeps the focused field above the keyboard; not for avoidsKeyboard screens. */
export function FormContent({ className, children }: ScrollContentProps): ReactElement {
  return (
    <KeyboardAwareScrollView
      bottomOffset={FOCUSED_FIELD_MARGIN}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ flexGrow: 1 }}
    >
      <PaddedContent className={cn('gap-4', className)}>{children}</PaddedContent>
    </KeyboardAwareScrollView>
  );
}

/** The padding that keeps a bar or sheet clear of the home indicator, unless the keyboard covers it. */
export function useBottomPadding(): number {
  const { bottom } = useSafeAreaInsets();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  return isKeyboardVisible ? 12 : Math.max(bottom, 12);
}

/** A bar fixed below the content, for a main action or a Composer. */
export function BottomBar({ children }: { children: ReactNode }): ReactElement {
  return (
    <View
      className="gap-2 border-t border-border bg-background px-5 pt-3"
      style={{ paddingBottom: useBottomPadding() }}
    >
      {children}
    </View>
  );
}
