import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { Card, CardList } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { LogoRow } from '../../components/LogoRow';
import { PhotoPermissionBanner } from '../../components/PhotoPermissionBanner';
import { Section } from '../../components/Section';
import { FormTextField } from '../../components/TextField';
import { STANDARD_TEMPLATE } from '../../domain/template';
import { usePhotoPicker } from '../../hooks/usePhotoPicker';
import { createThemedStyles, RADII } from '../../theme';
import { AccentColorField } from './AccentColorField';
import { ClientFormRow } from './ClientFormRow';

const VISIBILITY_LABELS = {
  showMaterials: 'Material anzeigen',
  showDistance: 'Fahrtstrecke anzeigen',
  showBreak: 'Pausenspalte anzeigen',
};

/** The whole row is the switch, which gives it a full-size touch target. */
function SwitchRow({ title, isOn, onChange }) {
  const styles = useStyles();
  return (
    <ListRow
      role="switch"
      aria-checked={isOn}
      title={title}
      trailing={
        <View style={[styles.track, isOn && styles.activeTrack]}>
          <View style={styles.thumb} />
        </View>
      }
      onPress={() => onChange(!isOn)}
    />
  );
}

export function TemplateSection({ form }) {
  const photoPicker = usePhotoPicker();
  const template = useWatch({ control: form.control, name: 'template' });
  const setSetting = (name, value) => form.setValue(`template.${name}`, value);
  return (
    <Section title="PDF-Vorlage">
      <Card>
        <FormTextField
          form={form}
          name="template.title"
          label="Überschrift"
          placeholder={STANDARD_TEMPLATE.title}
        />
        <AccentColorField
          color={template.accentColor}
          onChange={color => setSetting('accentColor', color)}
        />
      </Card>
      <CardList>
        {Object.entries(VISIBILITY_LABELS).map(([name, label]) => (
          <SwitchRow
            key={name}
            title={label}
            isOn={template[name]}
            onChange={isOn => setSetting(name, isOn)}
          />
        ))}
      </CardList>
      {photoPicker.isPermissionDenied && <PhotoPermissionBanner />}
      <CardList>
        <LogoRow
          logoUri={template.headerLogoUri}
          photoPicker={photoPicker}
          onChange={logoUri => setSetting('headerLogoUri', logoUri)}
        />
        <ClientFormRow
          form={form}
          template={template}
          photoPicker={photoPicker}
        />
      </CardList>
      <FormTextField
        form={form}
        name="template.footerText"
        label="Fußzeile"
        placeholder="Steht unter der Unterschrift"
      />
    </Section>
  );
}

const useStyles = createThemedStyles(colors => ({
  track: {
    width: 50,
    padding: 3,
    borderRadius: RADII.round,
    backgroundColor: colors.inputBorder,
  },
  activeTrack: { alignItems: 'flex-end', backgroundColor: colors.primary },
  thumb: {
    width: 24,
    height: 24,
    borderRadius: RADII.round,
    backgroundColor: colors.onPrimary,
  },
}));
