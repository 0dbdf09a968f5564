import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MIN_TOUCH_TARGET } from '../../theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const ICON_SIZE = 20;

interface ClearButtonProps {
  inputLabel: string;
  onPress(): void;
}

export function ClearButton({ inputLabel, onPress }: ClearButtonProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Touchable
      label={t('common.clear', { label: inputLabel })}
      hitSlop={(MIN_TOUCH_TARGET - ICON_SIZE) / 2}
      onPress={onPress}
    >
      <Icon name="close-circle" size={ICON_SIZE} color="onSurfaceVariant" />
    </Touchable>
  );
}
