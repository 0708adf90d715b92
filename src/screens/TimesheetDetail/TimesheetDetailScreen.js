import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Banner } from '../../components/Banner';
import { Button, ButtonRow } from '../../components/Button';
import { Card } from '../../components/Card';
import { ChangeList } from '../../components/ChangeList';
import { ExportList } from '../../components/ExportList';
import { HeaderButton, MoreActionsButton } from '../../components/IconButton';
import { QueryFallbackScreen } from '../../components/QueryFallback';
import { Screen, ScreenScrollView } from '../../components/Screen';
import { SignatureSummary } from '../../components/SignatureSummary';
import {
  TimesheetOverview,
  TimesheetSections,
} from '../../components/TimesheetSummary';
import { parseClientSnapshot } from '../../domain/snapshot';
import { hasValidSignature } from '../../domain/status';
import { findMissingFields } from '../../domain/timesheet';
import { useTimesheetDetailsQuery } from '../../hooks/queries';
import { DetailActionSheet } from './DetailActionSheet';

const PDF_BUTTON_LABEL = 'PDF ansehen und teilen';

function DetailFooter({ timesheet, isComplete, onComplete, onSign }) {
  const navigation = useNavigation();
  const pdfButtonProps = {
    icon: 'file-document-outline',
    onPress: () =>
      navigation.navigate('PdfPreview', { timesheetId: timesheet.id }),
  };
  if (timesheet.status !== 'draft' && isComplete) {
    return (
      <Button
        {...pdfButtonProps}
        label={PDF_BUTTON_LABEL}
        variant={hasValidSignature(timesheet) ? 'primary' : 'secondary'}
      />
    );
  }
  return (
    <ButtonRow>
      <Button
        {...pdfButtonProps}
        label="PDF"
        aria-label={PDF_BUTTON_LABEL}
        variant="secondary"
        flexGrow={1}
      />
      {isComplete ? (
        <Button
          label="Unterschreiben"
          icon="draw-pen"
          flexGrow={8}
          onPress={onSign}
        />
      ) : (
        <Button
          label="Ergänzen"
          icon="pencil-outline"
          flexGrow={8}
          onPress={onComplete}
        />
      )}
    </ButtonRow>
  );
}

function TimesheetDetail({ details }) {
  const navigation = useNavigation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { timesheet, client, validSignature, exportRecords } = details;
  const timesheetId = timesheet.id;
  const missingFields = findMissingFields(timesheet);
  const isComplete = missingFields.length === 0;
  const openWizard = step =>
    navigation.navigate('TimesheetWizard', { mode: 'edit', timesheetId, step });
  const openSignature = () => navigation.navigate('Signature', { timesheetId });
  return (
    <Screen
      title={timesheet.jobNumber}
      headerActions={
        <>
          <HeaderButton
            icon="pencil-outline"
            label="Bearbeiten"
            onPress={openWizard}
          />
          <MoreActionsButton onPress={() => setIsSheetOpen(true)} />
        </>
      }
      footer={
        <DetailFooter
          timesheet={timesheet}
          isComplete={isComplete}
          onComplete={() => openWizard(missingFields[0].step)}
          onSign={openSignature}
        />
      }
    >
      <ScreenScrollView key={timesheetId}>
        {timesheet.status === 'invalidated' && (
          <Banner
            tone="error"
            icon="alert"
            title="Unterschrift ungültig – Daten wurden nach der Unterschrift geändert"
          >
            <ChangeList details={details} />
            {isComplete && (
              <Button
                label="Erneut unterschreiben"
                icon="draw-pen"
                variant="destructive"
                onPress={openSignature}
              />
            )}
          </Banner>
        )}
        {!isComplete && (
          <Banner
            tone="warning"
            icon="clipboard-alert-outline"
            title="Zum Unterschreiben fehlt noch"
            message={missingFields.map(({ label }) => label).join(', ')}
          />
        )}
        <TimesheetOverview
          timesheet={timesheet}
          client={
            validSignature
              ? parseClientSnapshot(validSignature.clientSnapshot)
              : client
          }
          status={timesheet.status}
        />
        {validSignature && (
          <Card>
            <SignatureSummary signature={validSignature} />
          </Card>
        )}
        <TimesheetSections timesheet={timesheet} />
        <ExportList exportRecords={exportRecords} />
      </ScreenScrollView>
      <DetailActionSheet
        details={details}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </Screen>
  );
}

export function TimesheetDetailScreen({ route }) {
  const query = useTimesheetDetailsQuery(route.params.timesheetId);
  return query.data ? (
    <TimesheetDetail details={query.data} />
  ) : (
    <QueryFallbackScreen query={query} title="Stundenzettel" />
  );
}
