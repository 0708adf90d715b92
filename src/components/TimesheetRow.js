import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { formatDayOfMonth, formatHours } from '../domain/formatting';
import { hasValidSignature } from '../domain/status';
import { useIsNarrowWindow } from '../hooks/useIsNarrowWindow';
import { NO_CLIENT_LABEL } from '../labels';
import { SPACING } from '../theme';
import { AppText } from './AppText';
import { CardSegment } from './Card';
import { DayTypeBadge } from './DayTypeBadge';
import { Column, Row } from './Layout';
import { PageThumbnail } from './PageThumbnail';
import { StatusChip } from './StatusChip';
import { Touchable } from './Touchable';

/** Shows one row of `getTimesheetPage`. `onPress` receives the timesheet's id. */
export const TimesheetRow = memo(function TimesheetRow({
  row,
  isFirst,
  isLast,
  onPress,
}) {
  const isNarrow = useIsNarrowWindow();
  return (
    <CardSegment isFirst={isFirst} isLast={isLast}>
      <Touchable onPress={() => onPress(row.id)} style={styles.row}>
        {!isNarrow && (
          <PageThumbnail
            accentColor={row.accentColor}
            isSigned={hasValidSignature(row)}
          />
        )}
        <Column isFlexible style={styles.text}>
          <Row isSpread isWrapping>
            <AppText weight="semiBold">{row.jobNumber}</AppText>
            <StatusChip status={row.status} />
          </Row>
          <AppText
            size="label"
            color={row.clientName ? 'text' : 'textSecondary'}
            numberOfLines={1}
          >
            {row.clientName ?? NO_CLIENT_LABEL}
          </AppText>
          <Row isWrapping>
            <AppText size="label" color="textSecondary">
              {formatDayOfMonth(row.billingDate)}
            </AppText>
            <DayTypeBadge dayType={row.dayType} />
            <AppText weight="semiBold" isTabular style={styles.hours}>
              {formatHours(row.totalMinutes)}
            </AppText>
          </Row>
        </Column>
      </Touchable>
    </CardSegment>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.m,
    paddingHorizontal: SPACING.l,
    paddingVertical: SPACING.m,
  },
  text: { gap: 2 },
  hours: { marginLeft: 'auto' },
});
