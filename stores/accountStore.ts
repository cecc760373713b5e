import { create } from 'zustand';

/** What the user is told after the screen that caused it has been replaced by a route guard. */
interface AccountState {
  wasPasswordInvalidated: boolean;
  isDeletingAccount: boolean;
}

export const useAccountStore = create<AccountState>(() => ({
  wasPasswordInvalidated: false,
  isDeletingAccount: false,
}));

export function reportInvalidatedPassword(): void {
  useAccountStore.setState({ wasPasswordInvalidated: true });
}

export function dismissInvalidatedPassword(): void {
  useAccountStore.setState({ wasPasswordInvalidated: false });
}

export function setIsDeletingAccount(isDeletingAccount: boolean): void {
  useAccountStore.setState({ isDeletingAccount });
}
