import type { TemplateType } from '../../domain/training/template';
import type { IconName } from '../ui';

export const TEMPLATE_TYPE_ICONS: Record<TemplateType, IconName> = {
  footwork: 'footsteps-outline',
  technique: 'locate-outline',
  specialised: 'flash-outline',
  conditioning: 'barbell-outline',
};
