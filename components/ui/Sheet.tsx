import X from 'lucide-react-native/icons/x';
import { useCallback, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard, Pressable, View, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPRING } from '@/constants/motion';
import { UnsavedChangesContext } from '@/hooks/useUnsavedChanges';
import { DiscardChangesPrompt } from './DiscardChangesPrompt';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { SheetContent } from './SheetContent';
import { Text } from './Text';

const ENTRY_OFFSET = 320;
const DISMISS_DRAG_DISTANCE = 80;
const SLIDE_SPRING = { ...SPRING, overshootClamping: true };
const FILL_FROM_BOTTOM: ViewStyle = { flex: 1, justifyContent: 'flex-end' };

export interface SheetProps {
  isOpen: boolean;
  title: string;
  onClose(): void;
  /** Mounted only while open. Keep a form's state inside it, or typing lags by one render. */
  children: ReactNode;
}

interface SheetPanelProps extends Omit<SheetProps, 'isOpen'> {
  /** Stays under the title while the content scrolls. */
  prompt: ReactNode;
}

function SheetPanel({ title, prompt, onClose, children }: SheetPanelProps): ReactElement {
  const { top } = useSafeAreaInsets();
  const offset = useSharedValue(ENTRY_OFFSET);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  useEffect(() => offset.set(withSpring(0, SLIDE_SPRING)), [offset]);

  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(8)
    .onUpdate((event) => offset.set(Math.max(0, event.translationY)))
    .onEnd((event) => {
      offset.set(withSpring(0, SLIDE_SPRING));
      if (event.translationY > DISMISS_DRAG_DISTANCE) onClose();
    });

  return (
    <KeyboardAvoidingView behavior="padding" style={FILL_FROM_BOTTOM}>
      <Pressable
        testID="sheet-backdrop"
        accessible={false}
        tabIndex={-1}
        onPress={onClose}
        className="absolute inset-0 bg-scrim/70"
      />
      <Animated.View style={[{ flexShrink: 1, marginTop: top + 24 }, slideStyle]}>
        <View className="shrink rounded-t-3xl border-t border-border bg-card">
          <GestureDetector gesture={drag}>
            <View collapsable={false}>
              <View className="mt-2 h-1 w-9 self-center rounded-full bg-muted/40" />
              <View className="flex-row items-center gap-2 py-1 pl-5 pr-2">
                <Text role="heading" variant="subheading" className="flex-1">
                  {title}
                </Text>
                <IconButton icon={X} label="Close" onPress={onClose} />
              </View>
            </View>
          </GestureDetector>
          {prompt}
          <SheetContent>{children}</SheetContent>
        </View>
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

function OpenSheet({ title, onClose, children }: Omit<SheetProps, 'isOpen'>): ReactElement {
  const [status, setStatus] = useState<'clean' | 'dirty' | 'confirming'>('clean');
  const reportDirtyState = useCallback(
    (isDirty: boolean) => setStatus(isDirty ? 'dirty' : 'clean'),
    [],
  );

  useEffect(() => {
    Keyboard.dismiss();
  }, []);

  function requestClose(): void {
    if (status === 'clean') return onClose();
    Keyboard.dismiss();
    setStatus('confirming');
  }

  const prompt = status === 'confirming' && (
    <DiscardChangesPrompt onKeepEditing={() => setStatus('dirty')} onDiscard={onClose} />
  );
  return (
    <Overlay label={title} onClose={requestClose}>
      <SheetPanel title={title} prompt={prompt} onClose={requestClose}>
        <UnsavedChangesContext value={reportDirtyState}>{children}</UnsavedChangesContext>
      </SheetPanel>
    </Overlay>
  );
}

/** A bottom sheet for short forms, menus and confirmations. A form calls useUnsavedChanges. */
export function Sheet({ isOpen, ...props }: SheetProps): ReactElement | null {
  return isOpen ? <OpenSheet {...props} /> : null;
}
