import { setStringAsync } from 'expo-clipboard';
import { showErrorToast, showToast } from '@/stores/toastStore';

/** Copies text to the clipboard and confirms it with a toast. */
export function copyText(text: string, confirmation = 'Copied.'): void {
  setStringAsync(text)
    .then(() => showToast(confirmation))
    .catch(showErrorToast);
}
