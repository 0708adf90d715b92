import { StyleSheet, View } from 'react-native';
import { getInitials } from '../domain/text';
import { RADII, TONES, useColors } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

/** A tinted circle with the initials of `name`, or else with `icon`. */
export function Avatar({
  name = '',
  icon = 'account-outline',
  tone = 'primary',
  size = 40,
}) {
  const colors = useColors();
  const { color, container } = TONES[tone];
  const initials = getInitials(name);
  return (
    <View
      aria-hidden
      style={[
        styles.circle,
        { width: size, height: size, backgroundColor: colors[container] },
      ]}
    >
      {initials ? (
        <AppText size="label" weight="semiBold" color={color} hasCappedScale>
          {initials}
        </AppText>
      ) : (
        <Icon name={icon} size={size * 0.55} color={color} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.round,
  },
});
