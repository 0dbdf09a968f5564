import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { canReceiveYellowCard, CARD_COLORS, type CardColor } from '../../domain/bout/card';
import { FENCERS, type Fencer } from '../../domain/bout/touch';
import { useActions } from '../../hooks/useAppStore';
import { Field, Sheet, Text } from '../ui';
import type { BoutSheetProps } from './boutSheets';
import { CardMarker } from './CardMarker';
import { ControlRow } from './ControlRow';
import { MarkerButton } from './MarkerButton';
import { getSideNames } from './sideNames';

export function CardSheet({ status, onClose }: BoutSheetProps): ReactElement {
  const { t } = useTranslation();
  const { dispatchBoutEvent } = useActions();
  const names = getSideNames(status);

  function giveCard(fencer: Fencer, color: CardColor): void {
    onClose();
    dispatchBoutEvent({ type: 'card', fencer, color });
  }

  return (
    <Sheet title={t('scorer.menu.card')} message={t('scorer.cards.explanation')} onClose={onClose}>
      {FENCERS.map((fencer) => (
        <Field key={fencer} label={names[fencer]}>
          <ControlRow>
            {CARD_COLORS.map((color) => (
              <MarkerButton
                key={color}
                label={t(`scorer.cards.give.${color}`, { name: names[fencer] })}
                isDisabled={color === 'yellow' && !canReceiveYellowCard(status.cards, fencer)}
                onPress={() => giveCard(fencer, color)}
              >
                <CardMarker color={color} />
                <Text variant="subheading">{t(`scorer.cards.colors.${color}`)}</Text>
              </MarkerButton>
            ))}
          </ControlRow>
        </Field>
      ))}
    </Sheet>
  );
}
