import { useEffect, useState } from 'react';
import { subscribeToIdentity, type AuthIdentity } from '@/services/account/authentication';
import { useServices } from '../useServices';

/** null until Firebase Auth has restored the session, and while signed out. */
export function useAuthIdentity(): AuthIdentity | null {
  const { auth } = useServices();
  const [identity, setIdentity] = useState<AuthIdentity | null>(null);
  useEffect(() => subscribeToIdentity(auth, setIdentity), [auth]);
  return identity;
}
