import type { ReactElement } from 'react';
import { Icon, ListRow, type IconName } from '../ui';

interface ActionRowProps {
  icon: IconName;
  title: string;
  hint?: string;
  isDestructive?: boolean;
  onPress(): void;
}

export function ActionRow({
  icon,
  title,
  hint,
  isDestructive = false,
  onPress,
}: ActionRowProps): ReactElement {
  const color = isDestructive ? 'error' : 'onSurface';
  return (
    <ListRow
      label={title}
      title={title}
      titleColor={color}
      subtitle={hint}
      leading={<Icon name={icon} color={color} />}
      onPress={onPress}
    />
  );
}
