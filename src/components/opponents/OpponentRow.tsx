import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { HeadToHead } from '../../domain/opponent/headToHead';
import { formatHeadToHeadLabel, formatOpponentDetails } from '../../i18n/formatHeadToHead';
import { formatScore, formatSigned } from '../../i18n/formatNumber';
import { getDifferentialColor } from '../common/resultColors';
import { ListRow, Text } from '../ui';
import { Avatar } from './Avatar';

interface OpponentRowProps {
  headToHead: HeadToHead;
}

export const OpponentRow = memo(function OpponentRow({ headToHead }: OpponentRowProps) {
  const navigation = useNavigation();
  const { opponent, totals } = headToHead;
  return (
    <ListRow
      label={formatHeadToHeadLabel(headToHead)}
      title={opponent.name}
      subtitle={formatOpponentDetails(headToHead)}
      leading={<Avatar name={opponent.name} />}
      trailing={
        totals.boutCount > 0 && (
          <View style={styles.record}>
            <Text variant="figureSmall">{formatScore(totals.winCount, totals.lossCount)}</Text>
            <Text variant="label" color={getDifferentialColor(totals.differential)}>
              {formatSigned(totals.differential)}
            </Text>
          </View>
        )
      }
      onPress={() => navigation.navigate('OpponentDetail', { opponentId: opponent.id })}
    />
  );
});

const styles = StyleSheet.create({
  record: { alignItems: 'flex-end' },
});
