import { useEffect } from 'react';
import { QueryFallbackScreen } from '../../components/QueryFallback';
import { useTimesheetDetailsQuery } from '../../hooks/queries';
import { useDependencies } from '../../hooks/useDependencies';
import { SignatureForm } from './SignatureForm';

function useLandscapeLock(navigation) {
  const { orientation } = useDependencies();
  useEffect(() => {
    // Rotating during the push transition leaves the card at its portrait size.
    const unsubscribe = navigation.addListener('transitionEnd', ({ data }) => {
      if (!data.closing) {
        orientation.lockLandscape();
      }
    });
    return () => {
      unsubscribe();
      orientation.restoreDefault();
    };
  }, [navigation, orientation]);
}

export function SignatureScreen({ navigation, route }) {
  const query = useTimesheetDetailsQuery(route.params.timesheetId);
  useLandscapeLock(navigation);
  if (!query.data) {
    return (
      <QueryFallbackScreen
        query={query}
        title="Unterschreiben"
        headerVariant="close"
      />
    );
  }
  return <SignatureForm details={query.data} />;
}
