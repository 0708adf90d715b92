import { useState } from 'react';
import { importPhoto } from '../services/images';
import { useAction } from './useAction';
import { useBackgroundHandler } from './useBackgroundHandler';
import { useDependencies } from './useDependencies';

/** `pickPhoto(imageType, onPick)` stores a photo and passes its relative path to `onPick`. */
export function usePhotoPicker() {
  const dependencies = useDependencies();
  const [isPermissionDenied, setIsPermissionDenied] = useState(false);

  // The user may grant the permission in the system settings meanwhile.
  useBackgroundHandler(() => setIsPermissionDenied(false));

  const [pickPhoto] = useAction(async (imageType, onPick) => {
    try {
      const imageUri = await importPhoto(dependencies, imageType);
      if (imageUri) {
        await onPick(imageUri);
      }
    } catch (error) {
      if (error.code !== 'photoPermissionDenied') {
        throw error;
      }
      setIsPermissionDenied(true);
    }
  });

  return { pickPhoto, isPermissionDenied };
}
