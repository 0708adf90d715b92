import { StyleSheet, View } from 'react-native';
import { CardList } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { DAY_TYPES } from '../../domain/dayType';
import { formatHours, joinDetails } from '../../domain/formatting';
import { DAY_TYPE_LABELS } from '../../labels';
import { RADII, SPACING, useColors } from '../../theme';

export const DAY_TYPE_COLORS = {
  normal: 'chartNormal',
  weekend: 'accent',
  holiday: 'chartHoliday',
};

/** Names the hours outside working days, which the bar shows by colour only. */
function describeSpecialDays({ minutesByDayType }) {
  const dayTypes = DAY_TYPES.filter(
    dayType => dayType !== 'normal' && minutesByDayType[dayType] > 0,
  );
  return joinDetails(
    dayTypes.map(
      dayType =>
        `${DAY_TYPE_LABELS[dayType]} ${formatHours(minutesByDayType[dayType])}`,
    ),
  );
}

function HoursBar({ group: { minutes, minutesByDayType }, maxMinutes }) {
  const colors = useColors();
  return (
    <View style={[styles.bar, { width: `${(minutes / maxMinutes) * 100}%` }]}>
      {DAY_TYPES.filter(dayType => minutesByDayType[dayType] > 0).map(
        dayType => (
          <View
            key={dayType}
            style={[
              styles.segment,
              {
                flex: minutesByDayType[dayType],
                backgroundColor: colors[DAY_TYPE_COLORS[dayType]],
              },
            ]}
          />
        ),
      )}
    </View>
  );
}

/** `groups` are a report's worker or client totals, largest first. `onSelect` receives a key. */
export function HoursBars({ groups, onSelect }) {
  return (
    <CardList>
      {groups.map(group => (
        <ListRow
          key={String(group.key)}
          title={group.name}
          value={formatHours(group.minutes)}
          subtitle={describeSpecialDays(group)}
          onPress={onSelect && (() => onSelect(group.key))}
        >
          {group.minutes > 0 && (
            <HoursBar group={group} maxMinutes={groups[0].minutes} />
          )}
        </ListRow>
      ))}
    </CardList>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 2, marginTop: SPACING.s },
  segment: { minWidth: 4, height: 8, borderRadius: RADII.round },
});
