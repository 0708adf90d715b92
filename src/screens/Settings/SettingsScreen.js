import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Card, CardList } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { LogoRow } from '../../components/LogoRow';
import { OptionSheet } from '../../components/OptionSheet';
import { PhotoPermissionBanner } from '../../components/PhotoPermissionBanner';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen, ScreenScrollView } from '../../components/Screen';
import { Section } from '../../components/Section';
import { SelectField } from '../../components/SelectField';
import {
  FieldRow,
  FormTextField,
  INTEGER_INPUT_PROPS,
  NAME_INPUT_PROPS,
} from '../../components/TextField';
import { STATE_NAMES } from '../../domain/holidays';
import { useSettingsQuery } from '../../hooks/queries';
import { useImageCleanup } from '../../hooks/useImageCleanup';
import { usePhotoPicker } from '../../hooks/usePhotoPicker';
import { BREAK_INPUT_LABEL } from '../../labels';
import { BackupSection } from './BackupSection';
import { useSettingsForm } from './useSettingsForm';

const TITLE = 'Einstellungen';

const HOLIDAY_OPTIONS = [
  { value: null, label: 'Kein Bundesland' },
  ...Object.entries(STATE_NAMES).map(([value, label]) => ({ value, label })),
];

function HolidayStateField({ holidayState, onChange }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <SelectField
        label="Feiertage"
        value={STATE_NAMES[holidayState]}
        placeholder="Bundesland wählen"
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <OptionSheet
          title="Feiertage"
          options={HOLIDAY_OPTIONS}
          selectedValue={holidayState}
          onSelect={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

function SettingsForm({ settings }) {
  const navigation = useNavigation();
  const photoPicker = usePhotoPicker();
  const { form, saveSettings, saveEditedFields } = useSettingsForm(settings);
  const fieldProps = { form, onBlur: saveEditedFields };
  useImageCleanup();
  return (
    <ScreenScrollView>
      <Section title="Mein Betrieb">
        <Card>
          <FormTextField
            {...fieldProps}
            name="companyName"
            nextFieldName="companyAddress"
            label="Firmenname"
            {...NAME_INPUT_PROPS}
          />
          <FormTextField
            {...fieldProps}
            name="companyAddress"
            label="Anschrift"
            placeholder="Straße, PLZ und Ort"
            multiline
            {...NAME_INPUT_PROPS}
          />
        </Card>
        {photoPicker.isPermissionDenied && <PhotoPermissionBanner />}
        <CardList>
          <LogoRow
            logoUri={settings.logoUri}
            photoPicker={photoPicker}
            onChange={logoUri => saveSettings({ logoUri })}
          />
        </CardList>
      </Section>
      <Section title="Vorgaben">
        <Card>
          <FieldRow>
            <FormTextField
              {...fieldProps}
              name="defaultBreak"
              nextFieldName="jobPrefix"
              label={BREAK_INPUT_LABEL}
              minWidth={110}
              {...INTEGER_INPUT_PROPS}
            />
            <FormTextField
              {...fieldProps}
              name="jobPrefix"
              label="Auftragspräfix"
              placeholder="z. B. K-"
              minWidth={110}
              autoCapitalize="characters"
              autoCorrect={false}
            />
          </FieldRow>
          <HolidayStateField
            holidayState={settings.holidayState}
            onChange={holidayState => saveSettings({ holidayState })}
          />
        </Card>
      </Section>
      <BackupSection
        lastBackupAt={settings.lastBackupAt}
        onBeforeOpen={saveEditedFields}
      />
      <CardList>
        <ListRow
          icon="shield-lock-outline"
          title="Über Stundensiegel"
          subtitle="Datenschutz, Lizenzen, Version"
          onPress={() => navigation.navigate('About')}
        />
      </CardList>
    </ScreenScrollView>
  );
}

export function SettingsScreen() {
  const query = useSettingsQuery();
  return (
    <Screen title={TITLE}>
      {query.data ? (
        <SettingsForm settings={query.data} />
      ) : (
        <QueryFallback query={query} />
      )}
    </Screen>
  );
}
