import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { DAY_TYPES } from '../../domain/dayType';
import {
  formatDistance,
  formatHours,
  formatNumber,
  formatTravelHours,
  joinDetails,
} from '../../domain/formatting';
import { DAY_TYPE_LABELS } from '../../labels';
import { DAY_TYPE_COLORS } from './HoursBars';

export function TotalsCard({ report: { timesheets, totals } }) {
  return (
    <Card>
      <Column accessible>
        <AppText size="label" color="textSecondary">
          {joinDetails([
            `${formatNumber(timesheets.length)} Stundenzettel`,
            formatDistance(totals.distanceKm),
            formatTravelHours(totals.travelMinutes),
          ])}
        </AppText>
        <AppText size="display" weight="bold" color="primary" isTabular>
          {formatHours(totals.minutes)}
        </AppText>
      </Column>
      <Row isSpread isWrapping>
        {DAY_TYPES.map(dayType => (
          <Column key={dayType} accessible>
            <Row gap="xs">
              <Icon name="circle" size={10} color={DAY_TYPE_COLORS[dayType]} />
              <AppText size="label" color="textSecondary">
                {DAY_TYPE_LABELS[dayType]}
              </AppText>
            </Row>
            <AppText weight="semiBold" isTabular>
              {formatHours(totals.minutesByDayType[dayType])}
            </AppText>
          </Column>
        ))}
      </Row>
    </Card>
  );
}
