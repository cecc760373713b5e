import type { NotificationCategory } from '@clubform/domain/documents/notification';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import type { PushPermission } from '@/services/notifications/pushDevice';
import { createPersistOptions } from './persistOptions';

interface PushState {
  /** null until the system has answered. */
  permission: PushPermission | null;
  /** The contexts in which the user declined the offer to turn notifications on. */
  dismissedCategories: NotificationCategory[];
}

export const usePushStore = create<PushState>()(
  persist(
    (): PushState => ({ permission: null, dismissedCategories: [] }),
    createPersistOptions('push', ({ dismissedCategories }) => ({ dismissedCategories })),
  ),
);

export function setPushPermission(permission: PushPermission): void {
  usePushStore.setState({ permission });
}

export function dismissPushPrompt(category: NotificationCategory): void {
  usePushStore.setState((state) => ({
    dismissedCategories: [...state.dismissedCategories, category],
  }));
}
