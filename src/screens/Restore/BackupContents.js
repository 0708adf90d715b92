import { Banner } from '../../components/Banner';
import { CardList } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { ScreenScrollView } from '../../components/Screen';
import { Section } from '../../components/Section';
import { formatNumber, formatTimestamp } from '../../domain/formatting';
import { useAnnouncement } from '../../hooks/useAnnouncement';

const COUNT_ROWS = [
  {
    key: 'timesheetCount',
    icon: 'clipboard-text-clock-outline',
    title: 'Stundenzettel',
  },
  { key: 'signatureCount', icon: 'draw-pen', title: 'Unterschriften' },
  { key: 'exportCount', icon: 'file-document-outline', title: 'Geteilte PDFs' },
  { key: 'clientCount', icon: 'account-group-outline', title: 'Kunden' },
  { key: 'settingCount', icon: 'cog-outline', title: 'Einstellungen' },
];

export function RecordCounts({ title, counts }) {
  return (
    <Section title={title}>
      <CardList>
        {COUNT_ROWS.filter(({ key }) => key in counts).map(
          ({ key, ...rowProps }) => (
            <ListRow
              key={key}
              {...rowProps}
              value={formatNumber(counts[key])}
            />
          ),
        )}
      </CardList>
    </Section>
  );
}

export function BackupContents({ backup }) {
  const title = 'Sicherung geprüft';
  useAnnouncement(title);
  return (
    <ScreenScrollView>
      <Banner
        tone="info"
        icon="shield-check-outline"
        title={title}
        message="Eingelesen wird nur, was auf diesem Gerät fehlt. Nichts wird überschrieben."
      />
      <RecordCounts
        title={`Inhalt vom ${formatTimestamp(backup.manifest.createdAt)}`}
        counts={backup.counts}
      />
    </ScreenScrollView>
  );
}
