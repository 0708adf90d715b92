import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { Column, Row } from '../../components/Layout';
import { SIZES, SPACING } from '../../theme';

/** The card of one worker entry or material line. */
export function RowCard({ title, accessory, onRemove, children }) {
  return (
    <Card role="group" aria-label={title} style={styles.card}>
      <Row gap="xs" style={styles.titleRow}>
        <AppText
          role="heading"
          weight="semiBold"
          hasCappedScale
          style={styles.title}
        >
          {title}
        </AppText>
        {accessory}
        {onRemove && (
          <IconButton
            icon="trash-can-outline"
            label={`${title} entfernen`}
            style={styles.removeButton}
            onPress={onRemove}
          />
        )}
      </Row>
      <Column gap="m">{children}</Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: 0, paddingBottom: SPACING.xs },
  titleRow: { minHeight: SIZES.touchTarget },
  title: { flex: 1 },
  removeButton: { marginRight: -SPACING.m },
});
