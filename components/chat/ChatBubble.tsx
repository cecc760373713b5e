import { cva } from 'class-variance-authority';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { cn } from '@/lib/classNames';
import { Text } from '@/components/ui/Text';

const getBubbleClasses = cva('shrink gap-2 rounded-[20px] px-4 py-2.5', {
  variants: {
    variant: {
      incoming: 'self-start rounded-bl-md border border-border bg-card',
      outgoing: 'self-end rounded-br-md bg-foreground',
      pending: 'self-end rounded-br-md bg-muted',
    },
  },
});

interface ChatBubbleProps {
  variant: 'incoming' | 'outgoing' | 'pending';
  /** A string is rendered as plain text in the variant's colour. */
  children: ReactNode;
  className?: string;
}

export function ChatBubble({ variant, children, className }: ChatBubbleProps): ReactElement {
  return (
    <View className={cn(getBubbleClasses({ variant }), 'max-w-[85%]', className)}>
      {typeof children === 'string' ? (
        <Text tone={variant === 'incoming' ? 'foreground' : 'background'}>{children}</Text>
      ) : (
        children
      )}
    </View>
  );
}
