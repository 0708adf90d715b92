import { AppText } from './AppText';

/** A centred remark below a list or button. */
export function Note({ text }) {
  return (
    <AppText size="label" color="textSecondary" isCentered>
      {text}
    </AppText>
  );
}
