import { useEffect, useState } from 'react';
import { useAction } from '../../hooks/useAction';
import { useDependencies } from '../../hooks/useDependencies';
import { importBackup } from '../../services/importBackup';
import { discardBackup, inspectBackup } from '../../services/inspectBackup';

/** `state.phase` moves through idle, inspecting, inspected, importing and imported. */
export function useRestore() {
  const dependencies = useDependencies();
  const { fileSystem, pickDocument } = dependencies;
  const [state, setState] = useState({ phase: 'idle' });
  const { backup } = state;

  useEffect(
    () => () => {
      if (backup) {
        discardBackup(fileSystem, backup);
      }
    },
    [backup, fileSystem],
  );

  const [pickBackup] = useAction(async () => {
    // Any file type, so that a renamed backup can be picked too.
    const document = await pickDocument('allFiles');
    if (!document) {
      return;
    }
    const showProgress = progress =>
      setState({ phase: 'inspecting', progress });
    showProgress(0);
    try {
      setState({
        phase: 'inspected',
        backup: await inspectBackup(dependencies, document, showProgress),
      });
    } catch (error) {
      setState({ phase: 'idle', error });
    }
  });

  const [importPickedBackup] = useAction(async () => {
    const showProgress = progress =>
      setState({ phase: 'importing', backup, progress });
    showProgress(0);
    try {
      setState({
        phase: 'imported',
        report: await importBackup(dependencies, backup, showProgress),
      });
    } catch (error) {
      setState({ phase: 'inspected', backup });
      throw error;
    }
  });

  return { state, pickBackup, importPickedBackup };
}
