import { useState } from 'react';
import { AppText } from '../../components/AppText';
import { Screen } from '../../components/Screen';
import { ScreenRowList } from '../../components/ScreenList';
import { Sheet } from '../../components/Sheet';
import licenses from './licenses.generated.json';

export function LicensesScreen() {
  const [openLicense, setOpenLicense] = useState(null);
  return (
    <Screen title="Lizenzen">
      <ScreenRowList
        items={licenses}
        getRowProps={license => ({
          title: license.id,
          subtitle: license.licenseName,
          onPress: () => setOpenLicense(license),
        })}
      />
      {openLicense && (
        <Sheet title={openLicense.id} onClose={() => setOpenLicense(null)}>
          <AppText size="label">{openLicense.text}</AppText>
        </Sheet>
      )}
    </Screen>
  );
}
