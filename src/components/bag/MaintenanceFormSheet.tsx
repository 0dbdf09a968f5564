import { zodResolver } from '@hookform/resolvers/zod';
import { endOfDay } from 'date-fns/endOfDay';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { MAX_NOTE_LENGTH } from '../../domain/fields';
import {
  MAINTENANCE_ACTIONS,
  maintenanceSchema,
  type Maintenance,
} from '../../domain/gear/gearItem';
import { getMaintenanceTimestamp } from '../../domain/gear/history';
import { useServices } from '../../hooks/useServices';
import { useTodayMs } from '../../hooks/useTodayMs';
import { DateTimeField } from '../common/DateTimeField';
import { buildOptions, ChoiceChips, Field, FormSheet, FormTextField, Icon, ListRow } from '../ui';

interface MaintenanceFormSheetProps {
  entry: Maintenance;
  onSave(entry: Maintenance): Promise<void>;
  /** Absent for a new entry. */
  onDelete?(): void;
  onClose(): void;
}

export function MaintenanceFormSheet({
  entry,
  onSave,
  onDelete,
  onClose,
}: MaintenanceFormSheetProps): ReactElement {
  const { t } = useTranslation();
  const { clock } = useServices();
  const latestDate = endOfDay(useTodayMs()).toISOString();
  const schema = maintenanceSchema.refine(({ date }) => date <= latestDate, { path: ['date'] });
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(schema),
    defaultValues: entry,
  });
  const actionOptions = buildOptions(MAINTENANCE_ACTIONS, (action) =>
    t(`bag.maintenance.actions.${action}`),
  );

  return (
    <FormSheet
      title={t(onDelete ? 'bag.maintenance.edit' : 'bag.maintenance.add')}
      submitLabel={t('common.save')}
      hasUnsavedChanges={formState.isDirty}
      onSubmit={handleSubmit(onSave)}
      onClose={onClose}
    >
      <Field label={t('bag.maintenance.action')}>
        <Controller
          control={control}
          name="action"
          render={({ field }) => (
            <ChoiceChips
              label={t('bag.maintenance.action')}
              options={actionOptions}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      </Field>
      <Controller
        control={control}
        name="date"
        render={({ field, fieldState }) => (
          <DateTimeField
            label={t('bag.maintenance.date')}
            mode="date"
            value={field.value}
            error={fieldState.invalid ? t('bag.maintenance.futureDateError') : undefined}
            onChange={(date) => field.onChange(getMaintenanceTimestamp(date, clock.getTimeMs()))}
          />
        )}
      />
      <FormTextField
        control={control}
        name="note"
        label={t('bag.maintenance.note')}
        placeholder={t('bag.maintenance.notePlaceholder')}
        errorMessage={t('common.tooLong', { max: MAX_NOTE_LENGTH })}
        multiline
      />
      {onDelete && (
        <ListRow
          title={t('bag.maintenance.delete')}
          titleColor="error"
          leading={<Icon name="trash-outline" color="error" />}
          onPress={onDelete}
        />
      )}
    </FormSheet>
  );
}
