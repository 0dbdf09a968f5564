import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';
import type { SheetProps } from './SheetPanel';

export interface SheetAction {
  label: string;
  icon: IconName;
  detail?: string;
  isDestructive?: boolean;
  onPress(): void;
}

interface ActionSheetProps extends Pick<SheetProps, 'title' | 'message' | 'onClose'> {
  actions: readonly SheetAction[];
}

/** A menu. It calls `onClose` before the chosen action, so the action may open another sheet. */
export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps): ReactElement {
  return (
    <Sheet {...sheetProps}>
      <View>
        {actions.map(({ label, icon, detail, isDestructive, onPress }) => {
          const color = isDestructive ? 'error' : 'onSurface';
          return (
            <ListRow
              key={label}
              label={label}
              title={label}
              titleColor={color}
              subtitle={detail}
              leading={<Icon name={icon} color={color} />}
              onPress={() => {
                sheetProps.onClose();
                onPress();
              }}
            />
          );
        })}
      </View>
    </Sheet>
  );
}
