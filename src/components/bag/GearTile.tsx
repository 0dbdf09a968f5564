import type { ReactElement } from 'react';
import { isRetired } from '../../domain/gear/bag';
import type { GearItem } from '../../domain/gear/gearItem';
import { Glyph } from '../common/Glyph';
import { Tile } from '../ui';

interface GearTileProps {
  item: GearItem;
  isLarge?: boolean;
}

export function GearTile({ item, isLarge = false }: GearTileProps): ReactElement {
  const glyphName = item.category === 'weapon' && item.weapon ? item.weapon : item.category;
  if (isLarge) {
    return (
      <Tile tint="primary" size={80}>
        <Glyph name={glyphName} size={56} color="primary" />
      </Tile>
    );
  }
  return (
    <Tile>
      <Glyph
        name={glyphName}
        size={30}
        color={isRetired(item) ? 'onSurfaceVariant' : 'onSurface'}
      />
    </Tile>
  );
}
