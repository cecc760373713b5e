import { countCharacters } from '@clubform/domain/fields';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { CharacterCounter } from './CharacterCounter';
import { IconButton } from './IconButton';
import { Input } from './Input';
import { FieldMessage } from './TextField';

interface ComposerProps {
  placeholder: string;
  value: string;
  onChangeText(text: string): void;
  /** Receives trimmed text of 1 to maxLength characters. The caller clears value. */
  onSend(text: string): void;
  maxLength: number;
  sendLabel?: string;
  isSendDisabled?: boolean;
  /** Before the input, such as an attach button. */
  leading?: ReactNode;
}

/** The text bar for comments, messages and AI coach questions. Put it in a BottomBar. */
export function Composer({
  placeholder,
  value,
  onChangeText,
  onSend,
  maxLength,
  sendLabel = 'Send',
  isSendDisabled = false,
  leading,
}: ComposerProps): ReactElement {
  const text = value.trim();
  const isTooLong = countCharacters(text) > maxLength;
  return (
    <View className="gap-1">
      <View className="flex-row justify-between gap-3">
        <View className="flex-1">
          <FieldMessage error={isTooLong ? "That's too long to send." : undefined} />
        </View>
        <CharacterCounter text={value} maxLength={maxLength} />
      </View>
      <View className="flex-row items-end gap-2">
        {leading}
        <Input
          multiline
          aria-label={placeholder}
          placeholder={placeholder}
          value={value}
          onChangeText={onChangeText}
          className="max-h-32 min-h-11 flex-1 rounded-[22px] border border-border bg-raised px-4 py-[11px] web:h-11"
        />
        <IconButton
          icon={ArrowUp}
          label={sendLabel}
          variant="accent"
          disabled={text === '' || isTooLong || isSendDisabled}
          onPress={() => onSend(text)}
        />
      </View>
    </View>
  );
}
