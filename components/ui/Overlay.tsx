import { Portal } from '@rn-primitives/portal';
import { Fragment, use, useEffect, useId, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { create } from 'zustand';
import { useAndroidBack } from '@/hooks/platform/useAndroidBack';
import { useExternalNavigation } from '@/hooks/session/useExternalNavigation';
import { TeamSessionContext, UserContext } from '@/hooks/session/useSession';

export const useOpenOverlayCount = create<number>(() => 0);

interface OverlayProps {
  /** Read by screen readers. */
  label: string;
  onClose(): void;
  children: ReactNode;
}

/**
 * Covers the whole app while mounted, and closes on Android's back button. It uses a portal
 * because iOS cannot present a Modal or a system picker while another Modal is closing.
 */
export function Overlay({ label, onClose, children }: OverlayProps): ReactElement {
  const portalName = useId();
  const user = use(UserContext);
  const teamSession = use(TeamSessionContext);

  useEffect(() => {
    useOpenOverlayCount.setState((count) => count + 1);
    return () => useOpenOverlayCount.setState((count) => count - 1);
  }, []);

  useAndroidBack(onClose);
  // The destination opens beneath the portal, which would cover it.
  useExternalNavigation(onClose);

  // Portal content unmounts one render after its owner, so it keeps the owner's session.
  return (
    <Portal name={portalName}>
      <Fragment key={portalName}>
        <UserContext value={user}>
          <TeamSessionContext value={teamSession}>
            <View
              role="dialog"
              aria-modal
              accessibilityViewIsModal
              aria-label={label}
              onAccessibilityEscape={onClose}
              className="absolute inset-0"
            >
              {children}
            </View>
          </TeamSessionContext>
        </UserContext>
      </Fragment>
    </Portal>
  );
}
