import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import { useColors } from '../theme';

/** A decorative icon; its meaning stands in the text or label beside it. */
export function Icon({ name, size = 24, color = 'textSecondary', style }) {
  const colors = useColors();
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
      style={style}
    />
  );
}
