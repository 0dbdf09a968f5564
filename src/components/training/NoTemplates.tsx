import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Glyph } from '../common/Glyph';
import { EmptyState, ILLUSTRATION_SIZE } from '../ui';
import { SegmentStrip } from './SegmentStrip';

const WORK_BAR = { kind: 'work', seconds: 40 } as const;
const REST_BAR = { kind: 'rest', seconds: 15 } as const;

interface NoTemplatesProps {
  action: { label: string; onPress(): void };
}

export function NoTemplates({ action }: NoTemplatesProps): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      illustration={<Glyph name="weapon" size={ILLUSTRATION_SIZE} color="primary" />}
      decoration={
        <View style={styles.decoration}>
          <SegmentStrip segments={[WORK_BAR, REST_BAR, WORK_BAR, REST_BAR, WORK_BAR]} />
        </View>
      }
      title={t('training.empty.title')}
      message={t('training.empty.message')}
      action={{ ...action, icon: 'add' }}
    />
  );
}

const styles = StyleSheet.create({
  decoration: { alignSelf: 'center', width: 190 },
});
