import { countCharacters } from '@clubform/domain/fields';
import type { ReactElement } from 'react';
import { Text } from './Text';

const VISIBLE_FROM_FRACTION = 0.8;

/** Appears as text nears maxLength. */
export function CharacterCounter({
  text,
  maxLength,
}: {
  text: string;
  maxLength: number;
}): ReactElement | null {
  const length = countCharacters(text.trim());
  if (length < maxLength * VISIBLE_FROM_FRACTION) return null;
  return (
    <Text variant="caption" tone={length > maxLength ? 'danger' : 'muted'} isNumeric>
      {length} / {maxLength}
    </Text>
  );
}
