import { View } from 'react-native';
import { DAY_TYPE_LABELS } from '../labels';
import { createThemedStyles, RADII } from '../theme';
import { AppText } from './AppText';

export function DayTypeBadge({ dayType }) {
  const styles = useStyles();
  const isNormalDay = dayType === 'normal';
  return (
    <View style={[styles.badge, !isNormalDay && styles.highlighted]}>
      <AppText
        size="caption"
        weight="medium"
        color={isNormalDay ? 'textSecondary' : 'warning'}
      >
        {DAY_TYPE_LABELS[dayType]}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  badge: {
    paddingHorizontal: 6,
    paddingVertical: 1,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: RADII.badge,
  },
  highlighted: {
    borderColor: colors.warningContainer,
    backgroundColor: colors.warningContainer,
  },
}));
