import { create } from 'zustand';

/**
 * The user's latest tap per reaction id, shared by every screen that shows the reaction.
 * A choice outlives its write, because the server's recount follows some time later.
 */
export const useReactionStore = create<Record<string, boolean | undefined>>(() => ({}));

/** undefined returns the reaction to its stored state. */
export function setReactionChoice(reactionId: string, isActive: boolean | undefined): void {
  useReactionStore.setState({ [reactionId]: isActive });
}
