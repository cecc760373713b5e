import * as Clipboard from 'expo-clipboard';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import type { ReactElement } from 'react';
import { showErrorToast } from '@/stores/toastStore';
import { IconButton } from './IconButton';
import { TextField, type TextFieldProps } from './TextField';

interface CodeFieldProps extends TextFieldProps {
  /** Receives typed and pasted text unchanged. */
  onChangeText(text: string): void;
}

/** A large field for a sign-in or invite code. It has no maxLength, which would cut a paste. */
export function CodeField(props: CodeFieldProps): ReactElement {
  async function pasteCode(): Promise<void> {
    // Empty also when the user refuses iOS's paste prompt.
    const text = await Clipboard.getStringAsync();
    if (text !== '') props.onChangeText(text);
  }

  return (
    <TextField
      autoCorrect={false}
      spellCheck={false}
      className="min-h-14 font-bold text-[22px] tracking-[3px]"
      trailing={
        <IconButton
          icon={ClipboardPaste}
          label="Paste"
          onPress={() => pasteCode().catch(showErrorToast)}
        />
      }
      {...props}
    />
  );
}
