/** Returns whether the share completed. `confirmCompletion` decides an unknown outcome. */
export async function shareAndConfirm(shareFile, file, confirmCompletion) {
  const outcome = await shareFile(file);
  return outcome === 'unknown'
    ? Boolean(await confirmCompletion())
    : outcome === 'completed';
}
