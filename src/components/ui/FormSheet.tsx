import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { Button } from './Button';
import { DiscardChangesSheet } from './DiscardChangesSheet';
import { Sheet } from './Sheet';
import type { SheetProps } from './SheetPanel';

interface FormSheetProps extends Omit<SheetProps, 'footer'> {
  submitLabel: string;
  hasUnsavedChanges: boolean;
  isDestructive?: boolean;
  isSubmitDisabled?: boolean;
  onSubmit(): unknown;
}

/** A short form that confirms before discarding changes. One button row fits above the keyboard. */
export function FormSheet({
  submitLabel,
  hasUnsavedChanges,
  isDestructive = false,
  isSubmitDisabled,
  onSubmit,
  onClose,
  ...sheetProps
}: FormSheetProps): ReactElement {
  const { t } = useTranslation();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  function requestClose(): void {
    if (hasUnsavedChanges) setIsConfirmingDiscard(true);
    else onClose();
  }

  return (
    <>
      <Sheet
        {...sheetProps}
        onClose={requestClose}
        footer={
          <View style={styles.buttons}>
            <Button label={t('common.cancel')} variant="secondary" onPress={requestClose} />
            <Button
              label={submitLabel}
              variant={isDestructive ? 'destructive' : 'primary'}
              isDisabled={isSubmitDisabled}
              onPress={onSubmit}
              fillsRow
            />
          </View>
        }
      />
      {isConfirmingDiscard && (
        <DiscardChangesSheet onDiscard={onClose} onClose={() => setIsConfirmingDiscard(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.sm },
});
