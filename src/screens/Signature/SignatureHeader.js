import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { HeaderButton } from '../../components/IconButton';
import { Column, Row } from '../../components/Layout';
import { Sheet } from '../../components/Sheet';
import { TimesheetSummary } from '../../components/TimesheetSummary';
import {
  formatHours,
  formatShortWeekdayDate,
  joinDetails,
} from '../../domain/formatting';
import { createThemedStyles, SIZES, SPACING } from '../../theme';

export function SignatureHeader({
  details: { timesheet, client },
  isLandscape,
}) {
  const styles = useStyles();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const lineLimit = isLandscape ? 1 : 2;
  return (
    <View
      style={[
        styles.header,
        {
          paddingTop: insets.top,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      <View style={[styles.content, isLandscape && styles.landscapeContent]}>
        <Row gap="none" style={isLandscape && styles.landscapeSummary}>
          <HeaderButton
            icon="close"
            label="Schließen"
            onPress={navigation.goBack}
          />
          <Column isFlexible>
            <AppText
              role="heading"
              weight="semiBold"
              color="onHeader"
              numberOfLines={lineLimit}
              ellipsizeMode="middle"
              hasCappedScale
            >
              {joinDetails([
                timesheet.jobNumber,
                formatShortWeekdayDate(timesheet.billingDate),
              ])}
            </AppText>
            <AppText
              size="label"
              color="onHeaderSecondary"
              numberOfLines={2}
              hasCappedScale
            >
              {joinDetails(
                timesheet.workerEntries.map(
                  ({ name, minutes }) => `${name} ${formatHours(minutes)}`,
                ),
              )}
            </AppText>
          </Column>
        </Row>
        <Row gap="l" isSpread style={styles.totals}>
          <Button
            label="Alle Angaben"
            variant="header"
            style={styles.button}
            onPress={() => setIsSheetOpen(true)}
          />
          <AppText
            size="headline"
            weight="bold"
            color="onHeader"
            isTabular
            hasCappedScale
          >
            {formatHours(timesheet.totalMinutes)}
          </AppText>
        </Row>
      </View>
      {isSheetOpen && (
        <Sheet
          title="Alle Angaben"
          background="background"
          onClose={() => setIsSheetOpen(false)}
        >
          <TimesheetSummary timesheet={timesheet} client={client} />
        </Sheet>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  header: { backgroundColor: colors.header },
  content: {
    gap: SPACING.xs,
    paddingVertical: SPACING.s,
    paddingLeft: SPACING.xs,
    paddingRight: SPACING.l,
  },
  landscapeContent: { flexDirection: 'row' },
  landscapeSummary: { flex: 1 },
  totals: { marginLeft: SPACING.m },
  button: { minHeight: SIZES.touchTarget, flexShrink: 1 },
}));
