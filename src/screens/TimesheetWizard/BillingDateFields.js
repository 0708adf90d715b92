import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { FieldLabel, FieldMessage } from '../../components/FieldMessage';
import { Column } from '../../components/Layout';
import { SegmentedControl } from '../../components/SegmentedControl';
import { SelectField } from '../../components/SelectField';
import { Sheet } from '../../components/Sheet';
import { getDefaultDayType } from '../../domain/dayType';
import { formatLongDate } from '../../domain/formatting';
import { getHolidayName } from '../../domain/holidays';
import { useDependencies } from '../../hooks/useDependencies';
import { DAY_TYPE_LABELS, FIELD_LABELS } from '../../labels';
import { SPACING, useColors } from '../../theme';
import { setFieldValues } from './setFieldValues';

/** The billing date and the day type, which each new date preselects. */
export function BillingDateFields({ form, holidayState }) {
  const colors = useColors();
  const { DatePicker } = useDependencies();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [billingDate, dayType] = useWatch({
    control: form.control,
    name: ['billingDate', 'dayType'],
  });
  const closePicker = () => setIsPickerOpen(false);

  function selectDate(isoDate) {
    if (isoDate !== billingDate) {
      setFieldValues(form, {
        billingDate: isoDate,
        dayType: getDefaultDayType(isoDate, holidayState),
      });
    }
  }

  function renderSheet(calendar) {
    return (
      <Sheet title={FIELD_LABELS.billingDate} onClose={closePicker}>
        <View style={styles.calendar}>{calendar}</View>
        <Button label="Fertig" onPress={closePicker} />
      </Sheet>
    );
  }

  return (
    <>
      <SelectField
        label={FIELD_LABELS.billingDate}
        value={formatLongDate(billingDate)}
        icon="calendar-month-outline"
        onPress={() => setIsPickerOpen(true)}
      />
      <Column gap="xs">
        <FieldLabel text={FIELD_LABELS.dayType} />
        <SegmentedControl
          label={FIELD_LABELS.dayType}
          optionLabels={DAY_TYPE_LABELS}
          value={dayType}
          onChange={value => form.setValue('dayType', value)}
        />
        <FieldMessage
          text={getHolidayName(billingDate, holidayState)}
          icon="calendar-star"
          color="warning"
        />
      </Column>
      {isPickerOpen && (
        <DatePicker
          isoDate={billingDate}
          accentColor={colors.primary}
          renderSheet={renderSheet}
          onSelect={selectDate}
          onClose={closePicker}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // The iOS calendar is 320 wide, like the smallest phone.
  calendar: { alignItems: 'center', marginHorizontal: -SPACING.l },
});
