import { View } from 'react-native';
import { useDelayedFlag } from '../hooks/useDelayedFlag';
import { createThemedStyles, RADII } from '../theme';
import { AppText } from './AppText';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

function ProgressState({ icon, title, progress }) {
  const styles = useStyles();
  const percent = Math.round(progress * 100);
  return (
    <EmptyState
      icon={icon}
      title={title}
      message="Bitte die App so lange geöffnet lassen."
    >
      <View
        accessible
        role="progressbar"
        aria-label={title}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.track}
      >
        <View style={[styles.fill, { width: `${percent}%` }]} />
      </View>
      <AppText
        aria-hidden
        size="label"
        weight="medium"
        color="textSecondary"
        isTabular
      >
        {percent} %
      </AppText>
    </EmptyState>
  );
}

/** Shows long work once it has run for 300 ms. `progress` is a fraction from 0 to 1. */
export function ProgressScreen({ title, icon, heading, progress }) {
  const isVisible = useDelayedFlag(true);
  return (
    <Screen title={title}>
      {isVisible && (
        <ProgressState icon={icon} title={heading} progress={progress} />
      )}
    </Screen>
  );
}

const useStyles = createThemedStyles(colors => ({
  track: {
    width: '100%',
    maxWidth: 280,
    borderRadius: RADII.round,
    backgroundColor: colors.divider,
  },
  fill: {
    height: 8,
    borderRadius: RADII.round,
    backgroundColor: colors.accent,
  },
}));
