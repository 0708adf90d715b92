import { StyleSheet } from 'react-native';
import { SIZES } from '../theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export function IconButton({ icon, label, color, style, ...touchableProps }) {
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, style]}
      {...touchableProps}
    >
      <Icon name={icon} color={color} />
    </Touchable>
  );
}

export function HeaderButton(props) {
  return <IconButton color="onHeader" {...props} />;
}

export function MoreActionsButton({ onPress }) {
  return (
    <HeaderButton
      icon="dots-horizontal-circle-outline"
      label="Weitere Aktionen"
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
