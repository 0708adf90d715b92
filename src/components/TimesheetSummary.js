import { StyleSheet } from 'react-native';
import {
  formatDistance,
  formatHours,
  formatOptionalWorkerDetails,
  formatQuantity,
  formatShift,
  formatShortWeekdayDate,
  formatTravelHours,
  joinDetails,
} from '../domain/formatting';
import { calculateTotalTravelMinutes } from '../domain/workingTime';
import { FIELD_LABELS, NO_CLIENT_LABEL, NO_NAME_LABEL } from '../labels';
import { AppText } from './AppText';
import { Avatar } from './Avatar';
import { Card, CardList } from './Card';
import { DayTypeBadge } from './DayTypeBadge';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { ListRow } from './ListRow';
import { Section } from './Section';
import { StatusChip } from './StatusChip';

function FactRow({ icon, children }) {
  return (
    <Row accessible align="flex-start">
      <Icon name={icon} size={20} />
      <Row isWrapping style={styles.factContent}>
        {children}
      </Row>
    </Row>
  );
}

/** The total hours and the job's facts. */
export function TimesheetOverview({
  timesheet,
  client,
  status,
  showsJobNumber,
}) {
  const travelMinutes = calculateTotalTravelMinutes(timesheet.workerEntries);
  return (
    <Card>
      <Column accessible>
        <Row isSpread isWrapping>
          <AppText size="label" color="textSecondary">
            {FIELD_LABELS.totalMinutes}
          </AppText>
          {status && <StatusChip status={status} />}
        </Row>
        <AppText size="display" weight="bold" color="primary" isTabular>
          {formatHours(timesheet.totalMinutes)}
        </AppText>
      </Column>
      <Column gap="s">
        {showsJobNumber && (
          <FactRow icon="pound">
            <AppText weight="medium">{timesheet.jobNumber}</AppText>
          </FactRow>
        )}
        <FactRow icon="domain">
          <Column isFlexible>
            <AppText weight="medium">{client?.name ?? NO_CLIENT_LABEL}</AppText>
            {Boolean(client?.contact) && (
              <AppText size="label" color="textSecondary">
                {client.contact}
              </AppText>
            )}
          </Column>
        </FactRow>
        <FactRow icon="calendar-month-outline">
          <AppText>{formatShortWeekdayDate(timesheet.billingDate)}</AppText>
          <DayTypeBadge dayType={timesheet.dayType} />
        </FactRow>
        <FactRow icon="map-marker-outline">
          <AppText>{timesheet.location || '–'}</AppText>
        </FactRow>
        <FactRow icon="car-outline">
          <AppText>
            {joinDetails([
              formatDistance(timesheet.distanceKm),
              formatTravelHours(travelMinutes),
            ])}
          </AppText>
        </FactRow>
      </Column>
    </Card>
  );
}

function WorkerRow({ workerEntry }) {
  const { name, minutes } = workerEntry;
  const optionalDetails = formatOptionalWorkerDetails(workerEntry);
  return (
    <ListRow
      leading={<Avatar name={name} />}
      title={name || NO_NAME_LABEL}
      subtitle={`${formatShift(workerEntry)}\n${optionalDetails}`.trim()}
      value={formatHours(minutes)}
    />
  );
}

/** The workers, the description and the materials. */
export function TimesheetSections({ timesheet }) {
  const { workerEntries, workDescription, materialLines } = timesheet;
  return (
    <>
      <Section title={FIELD_LABELS.workerEntries}>
        <CardList>
          {workerEntries.map(entry => (
            <WorkerRow key={entry.id} workerEntry={entry} />
          ))}
        </CardList>
      </Section>
      {workDescription !== '' && (
        <Section title={FIELD_LABELS.workDescription}>
          <Card>
            <AppText>{workDescription}</AppText>
          </Card>
        </Section>
      )}
      {materialLines.length > 0 && (
        <Section title={FIELD_LABELS.materialLines}>
          <CardList>
            {materialLines.map(line => (
              <ListRow
                key={line.id}
                title={line.description || '–'}
                value={formatQuantity(line)}
              />
            ))}
          </CardList>
        </Section>
      )}
    </>
  );
}

/** Everything that a signature covers. */
export function TimesheetSummary({ timesheet, client }) {
  return (
    <>
      <TimesheetOverview timesheet={timesheet} client={client} showsJobNumber />
      <TimesheetSections timesheet={timesheet} />
    </>
  );
}

const styles = StyleSheet.create({
  factContent: { flex: 1 },
});
