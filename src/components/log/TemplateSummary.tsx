import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TrainingLog } from '../../domain/log/log';
import { findById } from '../../domain/records';
import { useLogbook } from '../../hooks/useAppStore';
import { ListRow, RowGroup } from '../ui';
import { TrainingTile } from './TrainingTile';

/** The template and completed segments of a timed session. Renders nothing for any other log. */
export function TemplateSummary({ log }: { log: TrainingLog }): ReactElement | null {
  const { t } = useTranslation();
  const template = useLogbook(({ templates }) => findById(templates, log.templateId));
  const count = log.segmentsDone;
  if (!template && count === null) return null;
  return (
    <RowGroup>
      <ListRow
        leading={<TrainingTile template={template} />}
        title={template?.name ?? t('log.timedSession')}
        subtitle={count === null ? undefined : t('log.segmentsDone', { count })}
      />
    </RowGroup>
  );
}
