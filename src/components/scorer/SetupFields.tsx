import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BOUT_FORMATS, FORMAT_RULES, type BoutFormat } from '../../domain/bout/format';
import { getBreakScore } from '../../domain/bout/period';
import {
  LIMIT_MINUTES_RANGE,
  PERIOD_COUNT_RANGE,
  TARGET_RANGE,
  type BoutSetup,
} from '../../domain/bout/setup';
import { WEAPONS } from '../../domain/fields';
import { MS_PER_MINUTE } from '../../domain/timer';
import { i18n } from '../../i18n';
import { formatCountdown } from '../../i18n/formatCountdown';
import { GlyphChoice } from '../common/GlyphChoice';
import { buildOptions, RowGroup, SegmentedControl, Text } from '../ui';
import { StepperRow } from './StepperRow';

function describeRules(setup: BoutSetup): string {
  if (setup.format === 'practice') return i18n.t('scorer.setup.rules.practice');
  if (setup.periodCount === 1) return i18n.t('scorer.setup.rules.onePeriod');
  const breakScore = getBreakScore(setup);
  if (breakScore === null) return i18n.t('scorer.setup.rules.periods');
  return i18n.t('scorer.setup.rules.sabrePeriods', { breakScore });
}

interface SetupFieldsProps {
  setup: BoutSetup;
  onChange(setup: BoutSetup): void;
}

export function SetupFields({ setup, onChange }: SetupFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { hasPeriods } = FORMAT_RULES[setup.format];

  function selectFormat(format: BoutFormat): void {
    if (format !== setup.format) onChange({ ...setup, format, ...FORMAT_RULES[format].preset });
  }

  return (
    <>
      <GlyphChoice
        label={t('fencing.weapon')}
        options={buildOptions(WEAPONS, (weapon) => t(`fencing.weapons.${weapon}`))}
        value={setup.weapon}
        onChange={(weapon) => onChange({ ...setup, weapon })}
      />
      <View style={styles.format}>
        <SegmentedControl
          label={t('scorer.setup.format')}
          options={buildOptions(BOUT_FORMATS, (format) => t(`scorer.formats.${format}`))}
          value={setup.format}
          onChange={selectFormat}
        />
        <Text variant="caption" color="onSurfaceVariant" align="center">
          {describeRules(setup)}
        </Text>
      </View>
      <RowGroup>
        <StepperRow
          label={t('scorer.setup.target')}
          value={setup.target}
          range={TARGET_RANGE}
          onChange={(target) => onChange({ ...setup, target })}
        />
        <StepperRow
          label={t(hasPeriods ? 'scorer.setup.periodTime' : 'scorer.setup.boutTime')}
          value={setup.limitMinutes}
          valueText={formatCountdown(setup.limitMinutes * MS_PER_MINUTE)}
          range={LIMIT_MINUTES_RANGE}
          onChange={(limitMinutes) => onChange({ ...setup, limitMinutes })}
        />
        {hasPeriods && (
          <StepperRow
            label={t('scorer.setup.periodCount')}
            value={setup.periodCount}
            range={PERIOD_COUNT_RANGE}
            onChange={(periodCount) => onChange({ ...setup, periodCount })}
          />
        )}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  format: { gap: 6 },
});
