import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import { useTheme, type ColorName } from '../../theme';
import { GLYPH_PATHS, type GlyphName } from './glyphPaths';

const LARGE_GLYPH_SIZE = 64;

interface GlyphProps {
  name: GlyphName;
  size?: number;
  color?: ColorName;
}

/** Line artwork for a weapon or a gear category. */
export function Glyph({ name, size = 28, color = 'onSurface' }: GlyphProps): ReactElement {
  const stroke = useTheme().colors[color];
  const outlineWidth = size > LARGE_GLYPH_SIZE ? 1.8 : 2.6;
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 48 48">
      {GLYPH_PATHS[name].map(({ d, rotation = 0, strokeScale = 1, isFilled }, pathIndex) => (
        <Path
          key={pathIndex}
          d={d}
          transform={`rotate(${rotation} 24 24)`}
          fill={isFilled ? stroke : 'none'}
          stroke={stroke}
          strokeWidth={outlineWidth * strokeScale}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      ))}
    </Svg>
  );
}
