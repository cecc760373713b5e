import { setDeletionStatus } from '@/stores/accountStore';
import { showToast } from '@/stores/toastStore';
import { useServices } from '../useServices';
import { useSignOut } from './useSignOut';

/** The returned function needs a recent sign-in, and outlives the screen that calls it. */
export function useDeleteAccount(): () => Promise<void> {
  const { callOperation } = useServices();
  const signOut = useSignOut();
  return async () => {
    setDeletionStatus('pending');
    try {
      await callOperation('deleteAccount', {});
      await signOut();
      showToast('Your account was deleted.');
    } catch (error) {
      setDeletionStatus('failed');
      throw error;
    }
  };
}
