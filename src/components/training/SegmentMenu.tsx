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
  const actions: (SheetAction | false)[] = [
    { label: t('common.edit'), icon: 'create-outline', onPress: onEdit },
    segmentCount < MAX_SEGMENT_COUNT && {
      label: t('training.duplicate'),
      icon: 'copy-outline',
      onPress: onDuplicate,
    },
    index > 0 && {
      label: t('training.segment.moveUp'),
      icon: 'arrow-up',
      onPress: () => onMove(index - 1),
    },
    index < segmentCount - 1 && {
      label: t('training.segment.moveDown'),
      icon: 'arrow-down',
      onPress: () => onMove(index + 1),
    },
    { label: t('common.delete'), icon: 'trash-outline', isDestructive: true, onPress: onDelete },
  ];
  return (
    <ActionSheet
      title={title}
      message={t('training.session.position', { position: index + 1, total: segmentCount })}
      actions={actions.filter((action) => action !== false)}
      onClose={onClose}
    />
  );
}
