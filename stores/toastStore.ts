import { getErrorMessage } from '@clubform/domain/errors';
import { create } from 'zustand';

export interface Toast {
  message: string;
  tone: 'success' | 'danger' | 'muted';
}

export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

export function showToast(message: string): void {
  useToastStore.setState({ toast: { message, tone: 'success' } });
}

/** For news that is neither a success nor a failure. */
export function showInfoToast(message: string): void {
  useToastStore.setState({ toast: { message, tone: 'muted' } });
}

export function showErrorToast(error: unknown): void {
  useToastStore.setState({ toast: { message: getErrorMessage(error), tone: 'danger' } });
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}
