import { setStringAsync } from 'expo-clipboard';
import { showErrorToast, showToast } from '@/stores/toastStore';

/** Copies text to the clipboard and confirms it with a toast. */
export function copyText(text: string): void {
  setStringAsync(text)
    .then(() => showToast('Copied.'))
    .catch(showErrorToast);
}
