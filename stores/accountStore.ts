import { create } from 'zustand';

/** What the user is told after the screen that caused it has been replaced by a route guard. */
interface AccountState {
  wasPasswordInvalidated: boolean;
  deletionStatus: 'idle' | 'pending' | 'failed';
}

export const useAccountStore = create<AccountState>(() => ({
  wasPasswordInvalidated: false,
  deletionStatus: 'idle',
}));

export function reportInvalidatedPassword(): void {
  useAccountStore.setState({ wasPasswordInvalidated: true });
}

export function dismissInvalidatedPassword(): void {
  useAccountStore.setState({ wasPasswordInvalidated: false });
}

export function setDeletionStatus(deletionStatus: AccountState['deletionStatus']): void {
  useAccountStore.setState({ deletionStatus });
}

export function resetAccountState(): void {
  useAccountStore.setState(useAccountStore.getInitialState());
}
