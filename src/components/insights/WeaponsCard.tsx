import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Pie, PolarChart } from 'victory-native';
import type { Weapon } from '../../domain/fields';
import type { WeaponShare } from '../../domain/insights/weaponShares';
import { formatCount } from '../../i18n/formatNumber';
import { formatShare } from '../../i18n/formatPercentage';
import { spacing, useTheme, type ColorName } from '../../theme';
import { Card, CardHeader, Dot, Text } from '../ui';
import { ChartFigure } from './ChartFigure';

const PIE_SIZE = { width: 116, height: 116 };
const TOP_ANGLE_DEGREES = -90;

const WEAPON_COLORS: Record<Weapon, ColorName> = {
  epee: 'accent',
  foil: 'secondary',
  sabre: 'tertiary',
};

interface WeaponsCardProps {
  shares: readonly WeaponShare[];
  logCount: number;
}

export function WeaponsCard({ shares, logCount }: WeaponsCardProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const slices = shares.map((share) => ({
    name: t(`fencing.weapons.${share.weapon}`),
    color: colors[WEAPON_COLORS[share.weapon]],
    count: share.logCount,
    countText: t('insights.logCount', { count: share.logCount }),
    percentageText: formatShare(share.percentage),
  }));
  const sliceSummaries = slices.map(
    ({ name, percentageText, countText }) => `${name}: ${percentageText}, ${countText}`,
  );
  const sliceGap = {
    angularStrokeWidth: slices.length > 1 ? 2 : 0,
    angularStrokeColor: colors.surface,
  };

  return (
    <Card>
      <CardHeader title={t('insights.weapons.title')} detail={t('insights.weapons.detail')} />
      <ChartFigure
        summary={t('insights.weapons.summary', { shares: sliceSummaries.join('. ') })}
        style={styles.figure}
      >
        <View style={PIE_SIZE}>
          <PolarChart
            data={slices}
            labelKey="name"
            valueKey="count"
            colorKey="color"
            explicitSize={PIE_SIZE}
          >
            <Pie.Chart innerRadius="64%" startAngle={TOP_ANGLE_DEGREES}>
              {() => (
                <>
                  <Pie.Slice />
                  <Pie.SliceAngularInset angularInset={sliceGap} />
                </>
              )}
            </Pie.Chart>
          </PolarChart>
          <View style={styles.total}>
            <Text variant={logCount < 1_000 ? 'figure' : 'figureSmall'}>
              {formatCount(logCount)}
            </Text>
          </View>
        </View>
        <View style={styles.legend}>
          {slices.map(({ name, color, countText, percentageText }) => (
            <View key={name} style={styles.legendRow}>
              <Dot color={color} />
              <View style={styles.legendTexts}>
                <Text variant="bodyStrong">{name}</Text>
                <Text variant="caption" color="onSurfaceVariant">
                  {countText}
                </Text>
              </View>
              <Text variant="figureSmall">{percentageText}</Text>
            </View>
          ))}
        </View>
      </ChartFigure>
    </Card>
  );
}

const styles = StyleSheet.create({
  figure: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
  },
  total: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  legend: { flexGrow: 1, gap: spacing.xs },
  legendRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  legendTexts: { flexGrow: 1 },
});
