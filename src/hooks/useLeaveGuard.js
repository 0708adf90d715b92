import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';
import { getErrorMessage } from '../errorMessages';
import { useAction } from './useAction';
import { useDiscardDialog } from './useDiscardDialog';

/**
 * Leaves the screen only when the async `confirmLeave` resolves to true, whether by the header's
 * button, Android's back button or iOS's back swipe. Returns `disableLeaveGuard`.
 */
export function useLeaveGuard(confirmLeave) {
  const navigation = useNavigation();
  const confirmDiscard = useDiscardDialog();
  const isDisabledRef = useRef(false);

  function disableLeaveGuard() {
    isDisabledRef.current = true;
  }

  // A save that keeps failing must not keep the user on the screen.
  function confirmLeaveAfterError(error) {
    return confirmDiscard({
      ...getErrorMessage(error),
      confirmLabel: 'Änderungen verwerfen',
    });
  }

  const [leaveIfConfirmed] = useAction(async navigationAction => {
    if (await confirmLeave().catch(confirmLeaveAfterError)) {
      disableLeaveGuard();
      navigation.dispatch(navigationAction);
    }
  });

  const handleBeforeRemove = useEffectEvent(event => {
    if (!isDisabledRef.current) {
      event.preventDefault();
      leaveIfConfirmed(event.data.action);
    }
  });
  useEffect(
    () =>
      navigation.addListener('beforeRemove', event =>
        handleBeforeRemove(event),
      ),
    [navigation],
  );

  return disableLeaveGuard;
}
