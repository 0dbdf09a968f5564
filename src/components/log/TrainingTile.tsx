import type { ReactElement } from 'react';
import type { Template } from '../../domain/training/template';
import { TEMPLATE_TYPE_ICONS } from '../training/templateTypeIcons';
import { Icon, Tile } from '../ui';

export function TrainingTile({ template }: { template: Template | undefined }): ReactElement {
  const icon = template ? TEMPLATE_TYPE_ICONS[template.type] : 'stopwatch-outline';
  return (
    <Tile tint="secondary">
      <Icon name={icon} color="secondary" />
    </Tile>
  );
}
