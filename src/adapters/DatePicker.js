import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { parseISO } from 'date-fns/parseISO';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';
import { toIsoDate } from '../domain/dates';

function AndroidDatePicker({ isoDate, onSelect, onClose }) {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'date',
      value: parseISO(isoDate),
      onValueChange: (event, date) => {
        onSelect(toIsoDate(date));
        onClose();
      },
      onDismiss: onClose,
    }),
  );
  useEffect(() => {
    openDialog();
  }, []);
  return null;
}

function IosDatePicker({ isoDate, accentColor, onSelect, renderSheet }) {
  return renderSheet(
    <DateTimePicker
      mode="date"
      display="inline"
      locale="de-DE"
      accentColor={accentColor}
      value={parseISO(isoDate)}
      onValueChange={(event, date) => onSelect(toIsoDate(date))}
    />,
  );
}

/** Opens when mounted: as the system dialog on Android, and inside `renderSheet` on iOS. */
export const DatePicker =
  Platform.OS === 'android' ? AndroidDatePicker : IosDatePicker;
