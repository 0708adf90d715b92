import { StyleSheet } from 'react-native';
import { SPACING } from '../theme';
import { AppText } from './AppText';
import { Column, Row } from './Layout';

export function SectionHeader({ title, detail, style }) {
  return (
    <Row isSpread style={[styles.header, style]}>
      <AppText
        role="heading"
        size="label"
        weight="semiBold"
        color="textSecondary"
      >
        {title}
      </AppText>
      {Boolean(detail) && (
        <AppText size="label" weight="semiBold" color="textSecondary" isTabular>
          {detail}
        </AppText>
      )}
    </Row>
  );
}

export function Section({ title, detail, children }) {
  return (
    <Column gap="s" style={styles.section}>
      <SectionHeader title={title} detail={detail} />
      <Column gap="m">{children}</Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.xs },
  section: { marginTop: SPACING.xs },
});
