import { Image, StyleSheet } from 'react-native';
import iconImage from '../../../assets/icon.png';
import { version } from '../../../package.json';
import { AppText } from '../../components/AppText';
import { CardList } from '../../components/Card';
import { Column } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { Note } from '../../components/Note';
import { Screen, ScreenScrollView } from '../../components/Screen';
import { Section } from '../../components/Section';
import { RADII, SPACING } from '../../theme';

const PRIVACY_TOPICS = [
  {
    icon: 'cellphone-lock',
    title: 'Alles bleibt auf dem Gerät',
    subtitle:
      'Stundensiegel hat kein Konto, keine Werbung und keine Analyse. Die App sendet keine Daten.',
  },
  {
    icon: 'share-variant',
    title: 'Sie entscheiden, was geteilt wird',
    subtitle:
      'PDFs, Tabellen und Sicherungen gehen nur an die App, die Sie beim Teilen wählen. Von Ihren Fotos und Dateien liest Stundensiegel nur die ausgewählten.',
  },
  {
    icon: 'draw-pen',
    title: 'Unterschriften',
    subtitle:
      'Gespeichert werden Linienverlauf, Name, Anmerkung und Zeitpunkt. Schreibtempo und Druck werden nicht gespeichert.',
  },
  {
    icon: 'cellphone-arrow-down',
    title: 'Gerätewechsel',
    subtitle:
      'Auf iPhone und iPad sind die Daten Teil Ihres eigenen Geräte-Backups, auch in iCloud, wenn Sie es nutzen. Unter Android ist das Cloud-Backup abgeschaltet; die direkte Übertragung auf ein neues Gerät ist ab Android 12 erlaubt.',
  },
];

export function AboutScreen({ navigation }) {
  return (
    <Screen title="Über Stundensiegel">
      <ScreenScrollView>
        <Column gap="xs" style={styles.identity}>
          <Image aria-hidden source={iconImage} style={styles.icon} />
          <AppText size="headline" weight="bold" color="primary">
            Stundensiegel
          </AppText>
          <Note text={`Version ${version}`} />
        </Column>
        <Section title="Datenschutz">
          <CardList>
            {PRIVACY_TOPICS.map(topic => (
              <ListRow key={topic.title} {...topic} />
            ))}
          </CardList>
        </Section>
        <CardList>
          <ListRow
            icon="license"
            title="Lizenzen"
            subtitle="Schrift und Open-Source-Bibliotheken"
            onPress={() => navigation.navigate('Licenses')}
          />
        </CardList>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', paddingTop: SPACING.s },
  icon: {
    width: 80,
    height: 80,
    marginBottom: SPACING.xs,
    borderRadius: RADII.card,
  },
});
