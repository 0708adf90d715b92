import { useEffect } from 'react';
import { removeUnusedImages } from '../services/images';
import { useDependencies } from './useDependencies';

/** Removes the images that nothing stored refers to, once the screen has closed. */
export function useImageCleanup() {
  const dependencies = useDependencies();
  useEffect(
    () => () => {
      // The next start repeats a removal that fails here.
      Promise.allSettled([removeUnusedImages(dependencies)]);
    },
    [dependencies],
  );
}
