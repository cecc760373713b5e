import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { ChatBubble } from './ChatBubble';

const PULSE_DURATION_MS = 450;
const DOT_DELAYS_MS = [0, 150, 300];

function PulsingDot({ delayMs }: { delayMs: number }): ReactElement {
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => {
    opacity.set(
      withDelay(delayMs, withRepeat(withTiming(0.3, { duration: PULSE_DURATION_MS }), -1, true)),
    );
  }, [opacity, delayMs]);
  return (
    <Animated.View style={pulseStyle}>
      <View className="h-2 w-2 rounded-full bg-muted" />
    </Animated.View>
  );
}

/** label is read by screen readers, such as "The AI coach is typing". */
export function TypingIndicator({ label }: { label: string }): ReactElement {
  return (
    <ChatBubble variant="incoming">
      <View
        role="progressbar"
        aria-label={label}
        accessible
        className="h-[22px] flex-row items-center gap-1.5"
      >
        {DOT_DELAYS_MS.map((delayMs) => (
          <PulsingDot key={delayMs} delayMs={delayMs} />
        ))}
      </View>
    </ChatBubble>
  );
}
