import { useState } from 'react';
import { ActionSheet } from './ActionSheet';
import { ImageRow } from './ImageRow';

/** Picks, replaces or removes a logo. `photoPicker` is the result of `usePhotoPicker`. */
export function LogoRow({ logoUri, photoPicker, onChange }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const pickLogo = () => photoPicker.pickPhoto('logo', onChange);
  return (
    <>
      <ImageRow
        title="Logo"
        subtitle={logoUri ? 'Ändern oder entfernen' : 'Aus Fotos wählen'}
        icon="image-outline"
        imageUri={logoUri}
        disabled={!logoUri && photoPicker.isPermissionDenied}
        onPress={logoUri ? () => setIsSheetOpen(true) : pickLogo}
      />
      {isSheetOpen && (
        <ActionSheet
          title="Logo"
          actionGroups={[
            [
              {
                label: 'Anderes Logo wählen',
                icon: 'image-outline',
                isDisabled: photoPicker.isPermissionDenied,
                onPress: pickLogo,
              },
            ],
            [
              {
                label: 'Logo entfernen',
                icon: 'trash-can-outline',
                isDestructive: true,
                onPress: () => onChange(null),
              },
            ],
          ]}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
