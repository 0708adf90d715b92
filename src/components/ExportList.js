import { StyleSheet } from 'react-native';
import { formatTimestamp } from '../domain/formatting';
import { useAction } from '../hooks/useAction';
import { useDependencies } from '../hooks/useDependencies';
import { shareExport } from '../services/shareTimesheet';
import { SPACING } from '../theme';
import { CardList } from './Card';
import { Icon } from './Icon';
import { Row } from './Layout';
import { ListRow } from './ListRow';
import { Section } from './Section';
import { ToneChip } from './StatusChip';

/** Lists the exports of `getTimesheetDetails`. A tap shares that file again. */
export function ExportList({ exportRecords }) {
  const dependencies = useDependencies();
  const [shareAgain] = useAction(exportRecord =>
    shareExport(dependencies, exportRecord),
  );
  if (exportRecords.length === 0) {
    return null;
  }
  return (
    <Section title="Geteilte PDFs">
      <CardList>
        {exportRecords.map(exportRecord => (
          <ListRow
            key={exportRecord.id}
            icon="file-document-outline"
            title={
              exportRecord.signedVersion
                ? 'PDF mit Unterschrift'
                : 'PDF ohne Unterschrift'
            }
            subtitle={formatTimestamp(exportRecord.createdAt)}
            trailing={<Icon name="share-variant" color="primary" />}
            accessibilityHint="Teilt diese Datei erneut"
            onPress={() => shareAgain(exportRecord)}
          >
            {exportRecord.isOutdated && (
              <Row style={styles.chipRow}>
                <ToneChip label="Älterer Stand" icon="history" tone="warning" />
              </Row>
            )}
          </ListRow>
        ))}
      </CardList>
    </Section>
  );
}

const styles = StyleSheet.create({
  chipRow: { marginTop: SPACING.xs },
});
