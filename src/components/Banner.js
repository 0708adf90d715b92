import { StyleSheet } from 'react-native';
import { RADII, SPACING, TONES, useColors } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Column, Row } from './Layout';

export function Banner({ tone, icon, title, message, children }) {
  const colors = useColors();
  const { color, container } = TONES[tone];
  return (
    <Column
      gap="m"
      style={[styles.banner, { backgroundColor: colors[container] }]}
    >
      <Row align="flex-start">
        <Icon name={icon} color={color} />
        <Column isFlexible>
          <AppText weight="semiBold" color={color}>
            {title}
          </AppText>
          {Boolean(message) && (
            <AppText size="label" color={color}>
              {message}
            </AppText>
          )}
        </Column>
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  banner: { padding: SPACING.l, borderRadius: RADII.card },
});
