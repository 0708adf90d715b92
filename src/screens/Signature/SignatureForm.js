import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, ButtonRow } from '../../components/Button';
import { ChangeList } from '../../components/ChangeList';
import { Column, Row } from '../../components/Layout';
import { Section } from '../../components/Section';
import { signerInputSchema } from '../../domain/inputSchemas';
import { hasSufficientStroke } from '../../domain/signaturePath';
import { useAction } from '../../hooks/useAction';
import { useDependencies } from '../../hooks/useDependencies';
import { useDiscardDialog } from '../../hooks/useDiscardDialog';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { signTimesheet } from '../../services/signTimesheet';
import { createThemedStyles, SPACING } from '../../theme';
import { RemarkButton } from './RemarkButton';
import { SignatureHeader } from './SignatureHeader';
import { SignaturePaper } from './SignaturePaper';
import { SignerNameField } from './SignerNameField';

// Narrower screens need the width of the buttons' icons for the name.
const MIN_WIDTH_FOR_ICONS = 700;

export function SignatureForm({ details }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const { database, haptics } = useDependencies();
  const confirmDiscard = useDiscardDialog();
  const [strokes, setStrokes] = useState([]);
  const [signerName, setSignerName] = useState('');
  const [remark, setRemark] = useState('');
  const { timesheet } = details;
  const isLandscape = width > height;
  const showsIcons = width >= MIN_WIDTH_FOR_ICONS;
  const isComplete =
    hasSufficientStroke(strokes) &&
    signerInputSchema.safeParse({ signerName, remark }).success;

  const disableLeaveGuard = useLeaveGuard(async () => {
    const isUntouched =
      strokes.length === 0 && signerName === '' && remark === '';
    return (
      isUntouched ||
      confirmDiscard({
        title: 'Unterschrift verwerfen?',
        message: 'Die Unterschrift ist noch nicht bestätigt.',
      })
    );
  });

  const [confirmSignature, isBusy] = useAction(async () => {
    await signTimesheet(database, timesheet.id, {
      signerName,
      remark,
      strokes,
    });
    haptics.triggerLightImpact();
    disableLeaveGuard();
    navigation.goBack();
  });

  return (
    <View style={styles.screen}>
      <SignatureHeader details={details} isLandscape={isLandscape} />
      <Column
        isFlexible
        style={{
          paddingLeft: insets.left,
          paddingRight: insets.right,
          paddingBottom: insets.bottom,
        }}
      >
        <View style={[styles.padArea, isLandscape && styles.landscapePadArea]}>
          {timesheet.status === 'invalidated' && (
            <ScrollView
              tabIndex={0}
              style={
                isLandscape ? styles.landscapeChanges : styles.portraitChanges
              }
            >
              <Section title="Geändert seit der letzten Unterschrift">
                <ChangeList details={details} />
              </Section>
            </ScrollView>
          )}
          <SignaturePaper strokes={strokes} onStrokesChange={setStrokes} />
        </View>
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <View
            style={[styles.controls, isLandscape && styles.landscapeControls]}
          >
            <Row align="flex-end" style={isLandscape && styles.landscapeSigner}>
              <SignerNameField
                clientId={timesheet.clientId}
                value={signerName}
                onChangeText={setSignerName}
              />
              <RemarkButton remark={remark} onChange={setRemark} />
            </Row>
            <ButtonRow>
              <Button
                label="Löschen"
                icon={showsIcons && 'eraser'}
                variant="secondary"
                disabled={strokes.length === 0}
                onPress={() => setStrokes([])}
              />
              <Button
                label="Bestätigen"
                icon={showsIcons && 'check'}
                flexGrow={1}
                disabled={!isComplete}
                isBusy={isBusy}
                onPress={confirmSignature}
              />
            </ButtonRow>
          </View>
        </KeyboardStickyView>
      </Column>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.background },
  padArea: {
    flex: 1,
    justifyContent: 'center',
    gap: SPACING.m,
    paddingHorizontal: SPACING.l,
    paddingTop: SPACING.m,
  },
  landscapePadArea: { flexDirection: 'row' },
  portraitChanges: { flexGrow: 0, maxHeight: '35%' },
  landscapeChanges: { flexGrow: 0, width: '34%' },
  controls: {
    gap: SPACING.s,
    paddingHorizontal: SPACING.l,
    paddingTop: SPACING.s,
    paddingBottom: SPACING.m,
    backgroundColor: colors.background,
  },
  landscapeControls: { flexDirection: 'row', alignItems: 'flex-end' },
  landscapeSigner: { flex: 1 },
}));
