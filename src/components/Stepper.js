import { StyleSheet } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { SPACING } from '../theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Row } from './Layout';

/** A toolbar line that moves to the previous or next page or month. A missing handler disables its button. */
export function Stepper({
  title,
  previousLabel,
  nextLabel,
  onPrevious,
  onNext,
}) {
  useAnnouncement(title);
  return (
    <Row isSpread style={styles.row}>
      <IconButton
        icon="chevron-left"
        label={previousLabel}
        disabled={!onPrevious}
        onPress={onPrevious}
      />
      <AppText
        role="heading"
        size="title"
        weight="semiBold"
        color="primary"
        hasCappedScale
      >
        {title}
      </AppText>
      <IconButton
        icon="chevron-right"
        label={nextLabel}
        disabled={!onNext}
        onPress={onNext}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { marginHorizontal: -SPACING.m },
});
