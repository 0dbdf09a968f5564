import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { useContext, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { Glyph } from '../components/common/Glyph';
import { Dot, Icon, Text, Touchable } from '../components/ui';
import { useLiveRecords } from '../hooks/useAppStore';
import { liveTheme, MAX_FIGURE_SCALE, ThemeContext, useTheme, type ColorName } from '../theme';
import type { TabParamList } from './types';

const ICON_SIZE = 25;

/** iOS has no trait for a tab, so VoiceOver would announce no role. */
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

type TabName = keyof TabParamList;

const TITLE_KEYS = {
  Training: 'training.title',
  Scorer: 'scorer.title',
  Log: 'log.title',
  Insights: 'insights.title',
  Bag: 'bag.title',
} as const;

function TabIcon({ name, color }: { name: TabName; color: ColorName }): ReactElement {
  switch (name) {
    case 'Training':
      return <Icon name="stopwatch-outline" size={ICON_SIZE} color={color} />;
    case 'Scorer':
      return <Glyph name="weapon" size={ICON_SIZE} color={color} />;
    case 'Log':
      return <Icon name="reader-outline" size={ICON_SIZE} color={color} />;
    case 'Insights':
      return <Icon name="stats-chart-outline" size={ICON_SIZE} color={color} />;
    case 'Bag':
      return <Glyph name="mask" size={ICON_SIZE} color={color} />;
  }
}

interface TabButtonProps {
  name: TabName;
  isSelected: boolean;
  hasOpenBout: boolean;
  onPress(): void;
}

function TabButton({ name, isSelected, hasOpenBout, onPress }: TabButtonProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const color = isSelected ? 'primary' : 'onSurfaceVariant';
  const title = t(TITLE_KEYS[name]);
  return (
    <Touchable
      role={TAB_ROLE}
      label={hasOpenBout ? t('scorer.tabWithOpenBout') : title}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.tab}
    >
      <View style={styles.icon}>
        <TabIcon name={name} color={color} />
        {hasOpenBout && (
          <View style={styles.marker}>
            <Dot color={colors.clock} />
          </View>
        )}
      </View>
      <Text variant="tabLabel" color={color} maxFontSizeMultiplier={MAX_FIGURE_SCALE}>
        {title}
      </Text>
    </Touchable>
  );
}

/** The tab bar takes the live theme under an open bout. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const appTheme = useTheme();
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);
  const isBoutOpen = useLiveRecords((records) => records.liveBout !== null);
  const selectedName = state.routeNames[state.index];
  const theme = isBoutOpen && selectedName === 'Scorer' ? liveTheme : appTheme;
  const { surface, outline } = theme.colors;

  return (
    <ThemeContext value={theme}>
      <View
        role="tablist"
        onLayout={(event) => reportHeight?.(event.nativeEvent.layout.height)}
        style={[
          styles.bar,
          { backgroundColor: surface, borderColor: outline, paddingBottom: insets.bottom },
        ]}
      >
        {state.routes.map(({ key, name }) => (
          <TabButton
            key={key}
            name={name as TabName}
            isSelected={name === selectedName}
            hasOpenBout={isBoutOpen && name === 'Scorer'}
            onPress={() => {
              // useScrollToTop listens for this event.
              navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
              navigation.navigate(name);
            }}
          />
        ))}
      </View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1 },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    minHeight: 52,
    paddingTop: 2,
  },
  icon: { height: ICON_SIZE, justifyContent: 'center' },
  marker: { position: 'absolute', top: -2, right: -10 },
});
