import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { APPEARANCES } from '../../domain/preferences';
import { useActions, useLogbook, usePreferences } from '../../hooks/useAppStore';
import { useCues } from '../../hooks/useCues';
import { formatCount } from '../../i18n/formatNumber';
import {
  buildOptions,
  ChoiceSheet,
  Icon,
  ListRow,
  RowGroup,
  SectionHeader,
  Text,
  type IconName,
} from '../ui';
import { SwitchRow } from './SwitchRow';

interface ValueRowProps {
  icon: IconName;
  title: string;
  value: string;
  onPress(): void;
}

function ValueRow({ icon, title, value, onPress }: ValueRowProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ListRow
      label={t('common.labelledValue', { label: title, value })}
      title={title}
      leading={<Icon name={icon} />}
      trailing={<Text color="onSurfaceVariant">{value}</Text>}
      hasChevron
      onPress={onPress}
    />
  );
}

export function PreferencesSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const cues = useCues();
  const { updatePreferences } = useActions();
  const preferences = usePreferences((current) => current);
  const opponentCount = useLogbook((logbook) => logbook.opponents.length);
  const [isChoosingAppearance, setIsChoosingAppearance] = useState(false);

  // Each setter plays a sample, which `cues` mutes if the preference is now off.
  async function setSoundEnabled(isSoundEnabled: boolean): Promise<void> {
    if (await updatePreferences({ isSoundEnabled })) cues.playTone('work');
  }

  async function setVibrationEnabled(isVibrationEnabled: boolean): Promise<void> {
    if (await updatePreferences({ isVibrationEnabled })) cues.vibrate(1);
  }

  return (
    <>
      <SectionHeader title={t('settings.preferences')} />
      <RowGroup>
        <ValueRow
          icon="contrast-outline"
          title={t('settings.appearance')}
          value={t(`settings.appearances.${preferences.appearance}`)}
          onPress={() => setIsChoosingAppearance(true)}
        />
        <SwitchRow
          icon="volume-medium-outline"
          title={t('settings.sounds')}
          isOn={preferences.isSoundEnabled}
          onChange={setSoundEnabled}
        />
        <SwitchRow
          icon="phone-portrait-outline"
          title={t('settings.vibration')}
          isOn={preferences.isVibrationEnabled}
          onChange={setVibrationEnabled}
        />
        <ValueRow
          icon="people-outline"
          title={t('settings.opponents')}
          value={formatCount(opponentCount)}
          onPress={() => navigation.navigate('Opponents')}
        />
      </RowGroup>
      {isChoosingAppearance && (
        <ChoiceSheet
          label={t('settings.appearance')}
          options={buildOptions(APPEARANCES, (value) => t(`settings.appearances.${value}`))}
          value={preferences.appearance}
          onChange={(appearance) => updatePreferences({ appearance })}
          onClose={() => setIsChoosingAppearance(false)}
        />
      )}
    </>
  );
}
