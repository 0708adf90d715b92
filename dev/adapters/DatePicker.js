import { addDays } from 'date-fns/addDays';
import { parseISO } from 'date-fns/parseISO';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../src/components/AppText';
import { Row } from '../../src/components/Layout';
import { Note } from '../../src/components/Note';
import { Stepper } from '../../src/components/Stepper';
import { Touchable } from '../../src/components/Touchable';
import { addIsoMonths, toIsoDate, toIsoMonth } from '../../src/domain/dates';
import { formatLongDate, formatMonth } from '../../src/domain/formatting';
import { RADII } from '../../src/theme';

const WEEKDAY_LABELS = ['Mo', 'Di', 'Mi', 'Do', 'Fr', 'Sa', 'So'];
const CELL_COUNT = 42;

function DayButton({ isoDate, isSelected, accentColor, onSelect }) {
  return (
    <Touchable
      aria-label={formatLongDate(isoDate)}
      style={[styles.cell, isSelected && { backgroundColor: accentColor }]}
      onPress={() => onSelect(isoDate)}
    >
      <AppText color={isSelected ? 'onPrimary' : 'text'}>
        {parseISO(isoDate).getDate()}
      </AppText>
    </Touchable>
  );
}

function Calendar({ isoDate, ...dayProps }) {
  const [month, setMonth] = useState(toIsoMonth(isoDate));
  const firstDay = startOfISOWeek(parseISO(month));
  const dates = Array.from({ length: CELL_COUNT }, (_, index) =>
    toIsoDate(addDays(firstDay, index)),
  );
  return (
    <View style={styles.calendar}>
      <Stepper
        title={formatMonth(month)}
        previousLabel="Vorheriger Monat"
        nextLabel="Nächster Monat"
        onPrevious={() => setMonth(addIsoMonths(month, -1))}
        onNext={() => setMonth(addIsoMonths(month, 1))}
      />
      <Row gap="none" isWrapping>
        {WEEKDAY_LABELS.map(label => (
          <View key={label} style={styles.cell}>
            <Note text={label} />
          </View>
        ))}
        {dates.map(date =>
          toIsoMonth(date) === month ? (
            <DayButton
              key={date}
              isoDate={date}
              isSelected={date === isoDate}
              {...dayProps}
            />
          ) : (
            <View key={date} style={styles.cell} />
          ),
        )}
      </Row>
    </View>
  );
}

/** Behaves like the inline calendar of iOS. */
export function DatePicker({ isoDate, accentColor, onSelect, renderSheet }) {
  return renderSheet(
    <Calendar
      isoDate={isoDate}
      accentColor={accentColor}
      onSelect={onSelect}
    />,
  );
}

const styles = StyleSheet.create({
  calendar: { width: 308 },
  cell: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.round,
  },
});
