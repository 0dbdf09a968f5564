import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { GearPicker } from '../../bag/GearPicker';
import type { LogFormProps } from './logForm';

export function GearField({ control }: LogFormProps): ReactElement {
  const { value, onChange } = useController({ control, name: 'gearIds' }).field;
  const [logId, weapon] = useWatch({ control, name: ['id', 'weapon'] });
  return <GearPicker weapon={weapon} logId={logId} value={value} onChange={onChange} />;
}
