import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState, type ReactElement } from 'react';
import { DiscardChangesSheet } from '../ui';

interface DiscardGuard {
  /** The confirmation sheet, while it is open. The editor renders it. */
  discardSheet: ReactElement | null;
  /** Call after a successful save, before navigating away. */
  disableGuard(): void;
}

/** Asks for confirmation before any navigation removes a screen that has unsaved changes. */
export function useDiscardGuard(hasUnsavedChanges: boolean): DiscardGuard {
  const navigation = useNavigation();
  const isDisabledRef = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    if (isDisabledRef.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  function disableGuard(): void {
    isDisabledRef.current = true;
  }

  const discardSheet = blockedAction && (
    <DiscardChangesSheet
      onDiscard={() => navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(null)}
    />
  );

  return { discardSheet, disableGuard };
}
