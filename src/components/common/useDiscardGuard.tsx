import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../ui';

interface DiscardGuard {
  /** The confirmation sheet, while it is open. The editor renders it. */
  discardSheet: ReactElement | null;
  /** Call after a successful save, before navigating away. */
  disableGuard(): void;
}

/** Asks for confirmation before any navigation removes a screen that has unsaved changes. */
export function useDiscardGuard(hasUnsavedChanges: boolean): DiscardGuard {
  const { t } = useTranslation();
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
    <ConfirmSheet
      title={t('common.discardChanges.title')}
      message={t('common.discardChanges.message')}
      confirmLabel={t('common.discardChanges.confirm')}
      cancelLabel={t('common.discardChanges.cancel')}
      isDestructive
      onConfirm={() => navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(null)}
    />
  );

  return { discardSheet, disableGuard };
}
