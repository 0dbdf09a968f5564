import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { WEAPONS } from '../../domain/fields';
import { STAGES } from '../../domain/log/log';
import {
  changeStage,
  getTargetChoices,
  type ResultSettings,
} from '../../domain/results/resultEntry';
import { useTodayMs } from '../../hooks/useTodayMs';
import { formatShortDay } from '../../i18n/formatDate';
import { DateTimePrompt } from '../common/DateTimePrompt';
import { buildOptions, Chip, ChipScroller, MenuChip } from '../ui';

interface ResultSettingsBarProps {
  settings: ResultSettings;
  dayMs: number;
  onChangeSettings(settings: ResultSettings): void;
  onChangeDay(dayMs: number): void;
}

export function ResultSettingsBar({
  settings,
  dayMs,
  onChangeSettings,
  onChangeDay,
}: ResultSettingsBarProps): ReactElement {
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const dayText = formatShortDay(dayMs, useTodayMs());
  return (
    <ChipScroller>
      <MenuChip
        label={t('fencing.weapon')}
        options={buildOptions(WEAPONS, (weapon) => t(`fencing.weapons.${weapon}`))}
        value={settings.weapon}
        onChange={(weapon) => onChangeSettings({ ...settings, weapon })}
      />
      <MenuChip
        label={t('fencing.stage')}
        text={t(`results.shortStages.${settings.stage}`)}
        options={buildOptions(STAGES, (stage) => t(`fencing.stages.${stage}`))}
        value={settings.stage}
        onChange={(stage) => onChangeSettings(changeStage(settings, stage))}
      />
      <MenuChip
        label={t('results.target')}
        options={buildOptions(getTargetChoices(settings.target), (target) =>
          t('results.targetOption', { target }),
        )}
        value={settings.target}
        onChange={(target) => onChangeSettings({ ...settings, target })}
      />
      <Chip
        text={dayText}
        label={t('common.labelledValue', { label: t('results.date'), value: dayText })}
        trailingIcon="chevron-down"
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <DateTimePrompt
          title={t('results.date')}
          mode="date"
          value={new Date(dayMs)}
          onChange={(date) => onChangeDay(date.getTime())}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </ChipScroller>
  );
}
