import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { BoutResult } from '../../domain/log/result';
import { MAX_FIGURE_SCALE, tints } from '../../theme';
import { Text, Tile } from '../ui';
import { RESULT_TINTS } from './resultColors';

interface ResultTileProps {
  result: BoutResult;
  isSmall?: boolean;
}

/** The letter W, L or D on its colour. */
export function ResultTile({ result, isSmall = false }: ResultTileProps): ReactElement {
  const { t } = useTranslation();
  const tint = RESULT_TINTS[result];
  return (
    <Tile tint={tint} size={isSmall ? 21 : 44}>
      <Text
        variant={isSmall ? 'badge' : 'buttonLarge'}
        color={tints[tint].foreground}
        maxFontSizeMultiplier={MAX_FIGURE_SCALE}
      >
        {t(`fencing.resultLetters.${result}`)}
      </Text>
    </Tile>
  );
}
