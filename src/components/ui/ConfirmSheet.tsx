import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { Sheet } from './Sheet';
import type { SheetProps } from './SheetPanel';

interface ConfirmSheetProps extends Omit<SheetProps, 'footer'> {
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isConfirmDisabled?: boolean;
  /** Does not close the sheet, so that it can stay open after a failure. */
  onConfirm(): unknown;
}

/** A sheet with a confirm and a cancel button, for confirmations and short forms. */
export function ConfirmSheet({
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  isConfirmDisabled,
  onConfirm,
  ...sheetProps
}: ConfirmSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet
      {...sheetProps}
      footer={
        <>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'destructive' : 'primary'}
            isDisabled={isConfirmDisabled}
            onPress={onConfirm}
          />
          <Button
            label={cancelLabel ?? t('common.cancel')}
            variant="secondary"
            onPress={sheetProps.onClose}
          />
        </>
      }
    />
  );
}
