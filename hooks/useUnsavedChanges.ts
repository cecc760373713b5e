import { noop } from 'es-toolkit';
import { createContext, use, useEffect } from 'react';

/** Provided by Sheet. */
export const UnsavedChangesContext = createContext<(isDirty: boolean) => void>(noop);

/**
 * While isDirty is true, the enclosing Sheet asks for confirmation before the user dismisses it.
 * Call it from one component per sheet.
 */
export function useUnsavedChanges(isDirty: boolean): void {
  const reportDirtyState = use(UnsavedChangesContext);
  useEffect(() => {
    reportDirtyState(isDirty);
    return () => reportDirtyState(false);
  }, [isDirty, reportDirtyState]);
}
