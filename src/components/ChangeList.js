import { StyleSheet } from 'react-native';
import { describeChanges } from '../domain/describeChanges';
import { SPACING } from '../theme';
import { AppText } from './AppText';
import { CardList } from './Card';
import { Row } from './Layout';

function ChangeRow({ change: { label, oldText, newText } }) {
  const hasBothValues = Boolean(oldText && newText);
  return (
    <Row accessible isSpread isWrapping style={styles.row}>
      <AppText size="label">{label}</AppText>
      <AppText size="label" weight="semiBold">
        {Boolean(oldText) && (
          <AppText size="label" color="textSecondary" style={styles.oldValue}>
            {oldText}
          </AppText>
        )}
        {hasBothValues && ' → '}
        {newText}
      </AppText>
    </Row>
  );
}

/** Lists what changed since the latest signature of `details`, old value beside new. */
export function ChangeList({ details: { timesheet, client, signatures } }) {
  const changes = describeChanges({
    signature: signatures[0],
    timesheet,
    client,
  });
  return (
    <CardList>
      {changes.length === 0 && (
        <ChangeRow
          change={{
            label:
              'Die Änderung wurde zurückgenommen. Die Unterschrift gilt trotzdem nicht mehr.',
          }}
        />
      )}
      {changes.map((change, index) => (
        <ChangeRow key={index} change={change} />
      ))}
    </CardList>
  );
}

const styles = StyleSheet.create({
  row: { padding: SPACING.m },
  oldValue: { textDecorationLine: 'line-through' },
});
