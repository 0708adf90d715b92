import { StyleSheet } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Layout';

/** A line below a field: an error by default. It renders nothing without `text`. */
export function FieldMessage({ text, icon = 'alert-circle', color = 'error' }) {
  useAnnouncement(text);
  if (!text) {
    return null;
  }
  return (
    <Row gap="xs" align="flex-start">
      <Icon name={icon} size={16} color={color} style={styles.icon} />
      <AppText size="label" weight="medium" color={color}>
        {text}
      </AppText>
    </Row>
  );
}

/** The visible label of a control that carries the same text as its accessibility label. */
export function FieldLabel({ text }) {
  return (
    <AppText aria-hidden size="label" weight="medium" color="textSecondary">
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  icon: { marginTop: 2 },
});
