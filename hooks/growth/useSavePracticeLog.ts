import type { PracticeEntry } from '@clubform/domain/documents/practiceLog';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { createPracticeLog, updatePracticeLog } from '@/services/growth/practiceLogWrites';
import { useTeamSession } from '../session/useSession';
import { useServices } from '../useServices';

/** Updates the log logId, or creates one when logId is undefined. */
export function useSavePracticeLog(logId?: string): UseMutationResult<void, Error, PracticeEntry> {
  const { db } = useServices();
  const { team, user } = useTeamSession();
  // One id per form, so that a retry cannot create a second log.
  const [newLogId] = useState(randomUUID);
  return useMutation({
    mutationFn: (entry) =>
      logId
        ? updatePracticeLog(db, logId, entry)
        : createPracticeLog(db, { id: newLogId, team_id: team.id, user_id: user.id }, entry),
  });
}
