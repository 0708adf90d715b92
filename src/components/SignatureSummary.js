import { StyleSheet, View } from 'react-native';
import { formatTimestamp } from '../domain/formatting';
import { EARLIER_VERSION_LABEL, REMARK_LABEL } from '../labels';
import { PAPER_COLORS, RADII, SPACING } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { SignatureDrawing } from './SignatureDrawing';

function SignatureImage({ signature }) {
  return (
    <View
      accessible
      role="img"
      aria-label={`Unterschrift von ${signature.signerName}`}
      style={styles.paper}
    >
      <SignatureDrawing svgPath={signature.svgPath} width={124} height={52} />
    </View>
  );
}

export function SignatureSummary({ signature }) {
  const { icon, color, label } = signature.valid
    ? { icon: 'shield-check', color: 'success', label: 'Seitdem unverändert' }
    : { icon: 'history', color: 'warning', label: EARLIER_VERSION_LABEL };
  return (
    <Column gap="s">
      <Row isSpread isWrapping>
        <Column accessible style={styles.signer}>
          <AppText weight="semiBold">{signature.signerName}</AppText>
          <AppText size="label" color="textSecondary">
            {formatTimestamp(signature.signedAt)}
          </AppText>
          <Row gap="xs">
            <Icon name={icon} size={16} color={color} />
            <AppText size="label" weight="medium" color={color}>
              {label}
            </AppText>
          </Row>
        </Column>
        <SignatureImage signature={signature} />
      </Row>
      {signature.remark !== '' && (
        <AppText size="label">
          {REMARK_LABEL}: {signature.remark}
        </AppText>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  signer: { flexShrink: 1 },
  paper: {
    padding: SPACING.xs,
    borderRadius: RADII.input,
    backgroundColor: PAPER_COLORS.page,
  },
});
