import { useScrollToTop } from '@react-navigation/native';
import { useMemo, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View } from 'react-native';
import type { Logbook } from '../../domain/logbook';
import type { Template, TemplateType } from '../../domain/training/template';
import { findLastRunTimestamps, groupTemplatesByType } from '../../domain/training/templateList';
import { useTodayMs } from '../../hooks/useTodayMs';
import { formatCount } from '../../i18n/formatNumber';
import { SCREEN_MARGIN, spacing } from '../../theme';
import { SectionHeader } from '../ui';
import { TemplateCard } from './TemplateCard';

interface TemplateListProps extends Pick<Logbook, 'templates' | 'logs'> {
  onOpen(template: Template): void;
  onOpenMenu(template: Template): void;
}

export function TemplateList({
  templates,
  logs,
  onOpen,
  onOpenMenu,
}: TemplateListProps): ReactElement {
  const { t } = useTranslation();
  const todayMs = useTodayMs();
  const listRef = useRef<SectionList<Template, { key: TemplateType }>>(null);
  useScrollToTop(listRef);

  const sections = useMemo(
    () =>
      groupTemplatesByType(templates).map((group) => ({ key: group.type, data: group.templates })),
    [templates],
  );
  const lastRunTimestamps = useMemo(
    () => findLastRunTimestamps(logs, templates.length),
    [logs, templates.length],
  );

  return (
    <SectionList
      ref={listRef}
      sections={sections}
      // One screen of cards, plus the header and footer cell of each section.
      initialNumToRender={16}
      stickySectionHeadersEnabled={false}
      contentContainerStyle={styles.content}
      renderSectionHeader={({ section }) => (
        <View style={styles.cell}>
          <SectionHeader
            title={t(`training.types.${section.key}`)}
            detail={formatCount(section.data.length)}
          />
        </View>
      )}
      renderItem={({ item: template }) => (
        <View style={styles.cell}>
          <TemplateCard
            template={template}
            lastRunAt={lastRunTimestamps.get(template.id)}
            todayMs={todayMs}
            onOpen={() => onOpen(template)}
            onOpenMenu={() => onOpenMenu(template)}
          />
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingVertical: spacing.xs, paddingHorizontal: SCREEN_MARGIN },
  cell: { paddingBottom: spacing.md },
});
