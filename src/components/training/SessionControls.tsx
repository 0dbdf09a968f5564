import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useActions } from '../../hooks/useAppStore';
import { spacing } from '../../theme';
import { DoubleTapGuard, IconButton, Text } from '../ui';

const BUTTON_SIZES = { regular: { main: 84, side: 64 }, compact: { main: 64, side: 52 } };

type ButtonProps = ComponentProps<typeof IconButton>;

function CaptionedButton(props: ButtonProps): ReactElement {
  return (
    <View style={styles.control}>
      <View style={styles.button}>
        <IconButton variant="secondary" {...props} />
      </View>
      <Text aria-hidden variant="label" color="onSurfaceVariant">
        {props.label}
      </Text>
    </View>
  );
}

interface SessionControlsProps {
  isStarted: boolean;
  isRunning: boolean;
  hasPreviousSegment: boolean;
  isCompact: boolean;
  onStart(): void;
}

export function SessionControls({
  isStarted,
  isRunning,
  hasPreviousSegment,
  isCompact,
  onStart,
}: SessionControlsProps): ReactElement {
  const { t } = useTranslation();
  const { sendSessionCommand } = useActions();
  const sizes = isCompact ? BUTTON_SIZES.compact : BUTTON_SIZES.regular;

  function getMainButtonProps(): ButtonProps {
    if (!isStarted) return { icon: 'play', label: t('training.session.start'), onPress: onStart };
    const command = isRunning ? 'pause' : 'resume';
    return {
      icon: isRunning ? 'pause' : 'play',
      label: t(`training.session.${command}`),
      onPress: () => sendSessionCommand(command),
    };
  }

  return (
    <View style={styles.controls}>
      <CaptionedButton
        icon="play-skip-back"
        label={t('training.session.previous')}
        size={sizes.side}
        isDisabled={!hasPreviousSegment}
        onPress={() => sendSessionCommand('previous')}
      />
      <CaptionedButton
        {...getMainButtonProps()}
        variant={isRunning ? 'clock' : 'primary'}
        size={sizes.main}
      />
      <CaptionedButton
        icon="play-skip-forward"
        label={t('training.session.skip')}
        size={sizes.side}
        isDisabled={!isStarted}
        onPress={() => sendSessionCommand('skip')}
      />
      {isStarted && <DoubleTapGuard />}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', justifyContent: 'center', paddingTop: spacing.xs },
  control: { flex: 1, alignItems: 'center', gap: spacing.xs, maxWidth: 104 },
  button: { flexGrow: 1, justifyContent: 'center' },
});
