import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from './Chip';
import type { ChoiceProps } from './choice';
import { ChoiceSheet } from './ChoiceSheet';

interface MenuChipProps<T> extends ChoiceProps<T> {
  /** The chip's text. Defaults to the label of the selected option. */
  text?: string;
  isSelected?: boolean;
}

/** A chip that shows the current option and opens a sheet of all options. */
export function MenuChip<T>({ text, isSelected, ...choice }: MenuChipProps<T>): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const optionLabel =
    choice.options.find((option) => option.value === choice.value)?.label ?? choice.label;
  return (
    <>
      <Chip
        text={text ?? optionLabel}
        label={t('common.labelledValue', { label: choice.label, value: optionLabel })}
        isSelected={isSelected}
        trailingIcon="chevron-down"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <ChoiceSheet {...choice} onClose={() => setIsOpen(false)} />}
    </>
  );
}
