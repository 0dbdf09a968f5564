import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getAllTags } from '../../domain/log/suggestions';
import { useLogbook } from '../../hooks/useAppStore';
import { buildOptions, Chip, ChoiceSheet, Sheet } from '../ui';

interface TagFilterProps {
  value: string | null;
  onChange(tag: string | null): void;
}

function TagSheet(props: TagFilterProps & { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const logs = useLogbook((logbook) => logbook.logs);
  const tags = useMemo(() => getAllTags(logs), [logs]);
  const title = t('log.filter.tag');
  if (tags.length === 0 && props.value === null) {
    return <Sheet title={title} message={t('log.filter.noTags')} onClose={props.onClose} />;
  }
  const options = buildOptions([null, ...tags], (tag) => tag ?? t('log.filter.allTags'));
  return <ChoiceSheet {...props} label={title} options={options} />;
}

/** Not a `MenuChip`, because collecting its options reads every log and must wait for a press. */
export function TagFilter({ value, onChange }: TagFilterProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const label = t('log.filter.tag');
  return (
    <>
      <Chip
        text={value ?? label}
        label={t('common.labelledValue', { label, value: value ?? t('log.filter.allTags') })}
        isSelected={value !== null}
        trailingIcon="chevron-down"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <TagSheet value={value} onChange={onChange} onClose={() => setIsOpen(false)} />}
    </>
  );
}
