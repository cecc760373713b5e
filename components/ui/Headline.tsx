import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

interface HeadlineProps {
  title: string;
  /** A second line in the accent colour. */
  accentTitle?: string;
  description?: string;
}

export function Headline({ title, accentTitle, description }: HeadlineProps): ReactElement {
  return (
    <View className="gap-3">
      <View role="heading" accessible>
        <Text variant="figure">{title}</Text>
        {accentTitle && (
          <Text variant="figure" tone="accent-text">
            {accentTitle}
          </Text>
        )}
      </View>
      {description && (
        <Text tone="muted" className="mb-2">
          {description}
        </Text>
      )}
    </View>
  );
}
