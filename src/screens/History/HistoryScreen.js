import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { CardList } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ExportList } from '../../components/ExportList';
import { ListRow } from '../../components/ListRow';
import { QueryFallbackScreen } from '../../components/QueryFallback';
import { Screen, ScreenScrollView } from '../../components/Screen';
import { Section } from '../../components/Section';
import { SignatureSummary } from '../../components/SignatureSummary';
import { joinDetails } from '../../domain/formatting';
import { formatSignatureChecksum } from '../../domain/signatureChecksum';
import { useTimesheetDetailsQuery } from '../../hooks/queries';
import { SPACING } from '../../theme';

const TITLE = 'Verlauf';

function SignedVersionCard({ signature }) {
  const navigation = useNavigation();
  return (
    <CardList>
      <View style={styles.summary}>
        <SignatureSummary signature={signature} />
      </View>
      <ListRow
        title="Diese Fassung als PDF"
        titleColor="primary"
        subtitle={formatSignatureChecksum(signature.signatureChecksum)}
        onPress={() =>
          navigation.navigate('PdfPreview', {
            timesheetId: signature.timesheetId,
            signatureId: signature.id,
          })
        }
      />
    </CardList>
  );
}

export function HistoryScreen({ route }) {
  const query = useTimesheetDetailsQuery(route.params.timesheetId);
  if (!query.data) {
    return <QueryFallbackScreen query={query} title={TITLE} />;
  }
  const { timesheet, signatures, exportRecords } = query.data;
  const isEmpty = signatures.length === 0 && exportRecords.length === 0;
  return (
    <Screen title={joinDetails([TITLE, timesheet.jobNumber])}>
      {isEmpty ? (
        <EmptyState
          icon="history"
          title="Noch kein Verlauf"
          message="Hier erscheinen jede Unterschrift und jedes geteilte PDF dieses Stundenzettels."
        />
      ) : (
        <ScreenScrollView>
          {signatures.length > 0 && (
            <Section title="Unterschriften">
              {signatures.map(signature => (
                <SignedVersionCard key={signature.id} signature={signature} />
              ))}
            </Section>
          )}
          <ExportList exportRecords={exportRecords} />
        </ScreenScrollView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { padding: SPACING.l },
});
