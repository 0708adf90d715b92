import { StyleSheet } from 'react-native';
import { STATUS_LABELS } from '../labels';
import { RADII, SPACING, TONES, useColors } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Layout';

export const STATUS_APPEARANCES = {
  draft: { icon: 'pencil', tone: 'neutral' },
  signed: { icon: 'check-decagram', tone: 'success' },
  invalidated: { icon: 'alert', tone: 'error' },
  exported: { icon: 'send-check', tone: 'info' },
};

export function ToneChip({ label, icon, tone }) {
  const colors = useColors();
  const { color, container } = TONES[tone];
  return (
    <Row gap="xs" style={[styles.chip, { backgroundColor: colors[container] }]}>
      <Icon name={icon} size={14} color={color} />
      <AppText size="caption" weight="semiBold" color={color}>
        {label}
      </AppText>
    </Row>
  );
}

export function StatusChip({ status }) {
  return (
    <ToneChip label={STATUS_LABELS[status]} {...STATUS_APPEARANCES[status]} />
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    paddingHorizontal: SPACING.s,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.card,
  },
});
