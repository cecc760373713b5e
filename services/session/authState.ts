import { onAuthStateChanged, type Auth } from 'firebase/auth';

export function subscribeToUserId(
  auth: Auth,
  onChange: (userId: string | null) => void,
): () => void {
  return onAuthStateChanged(auth, (user) => onChange(user?.uid ?? null));
}
