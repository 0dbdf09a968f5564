import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_SEGMENT_COUNT } from '../../domain/training/template';
import { ActionSheet, type SheetAction } from '../ui';

interface SegmentMenuProps {
  title: string;
  index: number;
  segmentCount: number;
  onEdit(): void;
  onDuplicate(): void;
  onMove(toIndex: number): void;
  onDelete(): void;
  onClose(): void;
}

export function SegmentMenu({
  title,
  index,
  segmentCount,
  onEdit,
  onDuplicate,
  onMove,
  onDelete,
  onClose,
}: SegmentMenuProps): ReactElement {
  const { t } = useTranslation();
  const lastIndex = segmentCount - 1;

  const actions: SheetAction[] = [
    { label: t('common.edit'), icon: 'create-outline', onPress: onEdit },
  ];
  if (segmentCount < MAX_SEGMENT_COUNT) {
    actions.push({ label: t('training.duplicate'), icon: 'copy-outline', onPress: onDuplicate });
  }
  const moves = [
    { name: 'moveUp', icon: 'arrow-up', toIndex: index - 1, isAvailable: index > 0 },
    { name: 'moveDown', icon: 'arrow-down', toIndex: index + 1, isAvailable: index < lastIndex },
    { name: 'moveToStart', icon: 'arrow-up-circle-outline', toIndex: 0, isAvailable: index > 1 },
    {
      name: 'moveToEnd',
      icon: 'arrow-down-circle-outline',
      toIndex: lastIndex,
      isAvailable: index < lastIndex - 1,
    },
  ] as const;
  for (const { name, icon, toIndex } of moves.filter((move) => move.isAvailable)) {
    actions.push({ label: t(`training.segment.${name}`), icon, onPress: () => onMove(toIndex) });
  }
  actions.push({
    label: t('common.delete'),
    icon: 'trash-outline',
    isDestructive: true,
    onPress: onDelete,
  });

  return (
    <ActionSheet
      title={title}
      message={t('training.session.position', { position: index + 1, total: segmentCount })}
      actions={actions}
      onClose={onClose}
    />
  );
}
