import { useLinkingURL } from 'expo-linking';
import { useEffect, useRef } from 'react';
import { switchTeam } from '@/stores/sessionStore';
import type { Account } from './useAccount';

const CONTENT_PATH_PATTERN = /\/(posts|videos|messages)\/[\w-]+$/;

/** Keeps a link that arrives while signed out, which the route guards drop, and opens it after sign-in. */
export function useLinkAfterSignIn(account: Account): void {
  const url = useLinkingURL();
  const handledUrl = useRef<string | null>(null);
  const deferredPath = useRef<string | undefined>(undefined);
  const { status } = account;
  const firstTeamId = status === 'ready' ? account.data.team_ids[0] : undefined;

  useEffect(() => {
    if (status === 'loading' || url === handledUrl.current) return;
    handledUrl.current = url;
    const path = url?.match(CONTENT_PATH_PATTERN)?.[0];
    if (status === 'signed-out' && path) deferredPath.current = path;
  }, [url, status]);

  useEffect(() => {
    if (status !== 'ready') return;
    if (deferredPath.current && firstTeamId) switchTeam(firstTeamId, deferredPath.current);
    deferredPath.current = undefined;
  }, [status, firstTeamId]);
}
