import { StyleSheet } from 'react-native';
import { SPACING } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Row } from './Layout';

/** A toolbar line that names the filter in force. */
export function ActiveFilter({ label, onRemove }) {
  return (
    <Row style={styles.row}>
      <Icon name="filter-variant" size={20} color="primary" />
      <AppText
        size="label"
        weight="semiBold"
        color="primary"
        numberOfLines={2}
        hasCappedScale
        style={styles.label}
      >
        {label}
      </AppText>
      <IconButton icon="close" label="Filter entfernen" onPress={onRemove} />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { marginRight: -SPACING.m },
  label: { flex: 1 },
});
