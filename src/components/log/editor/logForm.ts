import type { Control } from 'react-hook-form';
import type { LogDraft } from '../../../domain/log/draft';
import type { LogFormValues } from '../../../domain/log/form';

/** The props of every section of the Log editor. */
export interface LogFormProps {
  control: Control<LogFormValues, unknown, LogDraft>;
}
