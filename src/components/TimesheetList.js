import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { groupBy } from '../domain/collections';
import { toIsoMonth } from '../domain/dates';
import { formatHours, formatMonth } from '../domain/formatting';
import { SPACING } from '../theme';
import { ScreenList } from './ScreenList';
import { SectionHeader } from './Section';
import { TimesheetRow } from './TimesheetRow';

function buildListItems(pages) {
  const minutesByMonth = Object.assign(
    {},
    ...pages.map(page => page.minutesByMonth),
  );
  const rowsByMonth = groupBy(
    pages.flatMap(page => page.rows),
    row => toIsoMonth(row.billingDate),
  );
  return [...rowsByMonth].flatMap(([month, rows]) => [
    { key: month, month, minutes: minutesByMonth[month] },
    ...rows.map((row, index) => ({
      key: row.id,
      row,
      isFirst: index === 0,
      isLast: index === rows.length - 1,
    })),
  ]);
}

/** Shows the pages of a `useTimesheetPagesQuery` in month sections, and loads more on scrolling. */
export function TimesheetList({ query, header }) {
  const navigation = useNavigation();
  const items = useMemo(() => buildListItems(query.data.pages), [query.data]);
  const openTimesheet = useCallback(
    timesheetId => navigation.navigate('TimesheetDetail', { timesheetId }),
    [navigation],
  );
  const renderItem = useCallback(
    ({ item }) =>
      item.row ? (
        <TimesheetRow
          row={item.row}
          isFirst={item.isFirst}
          isLast={item.isLast}
          onPress={openTimesheet}
        />
      ) : (
        <SectionHeader
          title={formatMonth(item.month)}
          detail={formatHours(item.minutes)}
          style={styles.monthHeader}
        />
      ),
    [openTimesheet],
  );

  function loadNextPage() {
    if (query.hasNextPage) {
      query.fetchNextPage({ cancelRefetch: false });
    }
  }

  return (
    <ScreenList
      data={items}
      renderItem={renderItem}
      ListHeaderComponent={header}
      onEndReached={loadNextPage}
    />
  );
}

const styles = StyleSheet.create({
  monthHeader: { paddingTop: SPACING.l, paddingBottom: SPACING.s },
});
