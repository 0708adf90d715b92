import { useFormState, useWatch } from 'react-hook-form';
import { FieldMessage } from '../../components/FieldMessage';
import { Column } from '../../components/Layout';
import {
  FieldRow,
  FormTextField,
  INTEGER_INPUT_PROPS,
} from '../../components/TextField';
import { formatEndTime, formatMinutes } from '../../domain/formatting';
import { endTimeSchema, startTimeSchema } from '../../domain/inputSchemas';
import {
  parseWorkingTime,
  WORKING_TIME_FIELDS,
} from '../../domain/timesheetForm';
import { endsOnNextDay, getWorkingTimeHints } from '../../domain/workingTime';
import { useDelayedFlag } from '../../hooks/useDelayedFlag';
import { BREAK_INPUT_LABEL, FIELD_LABELS } from '../../labels';
import { ValueChips } from './ValueChips';

const COMMON_BREAKS = ['0', '15', '30', '45', '60'];
const TYPING_PAUSE_MILLISECONDS = 700;
const FOUR_DIGIT_TIME = /^\d\d:?\d\d$/;

const HINT_TEXTS = {
  overTenHours: 'Mehr als 10 Stunden – stimmen die Zeiten?',
  breakUnder45Minutes: 'Über 9 Stunden mit weniger als 45 Min. Pause',
  breakUnder30Minutes: 'Über 6 Stunden mit weniger als 30 Min. Pause',
  breakLongerThanWork: 'Die Pause ist länger als die Arbeitszeit',
};

function countDigits(text) {
  return text.replace(/\D/g, '').length;
}

function formatBreakLabel(minutesText) {
  return `${formatMinutes(minutesText)} Pause`;
}

function WorkingTimeHints({ workingTime, hasNormalizedTimes }) {
  // "1" on the way to "1530" is a valid time too, so hints wait for a pause in typing.
  const hasTypingPaused = useDelayedFlag(true, TYPING_PAUSE_MILLISECONDS);
  if (!hasNormalizedTimes && !hasTypingPaused) {
    return null;
  }
  return (
    <>
      {endsOnNextDay(workingTime) && (
        <FieldMessage
          text={`Ende ${formatEndTime(workingTime)}`}
          icon="weather-night"
          color="link"
        />
      )}
      {getWorkingTimeHints(workingTime).map(hint => (
        <FieldMessage
          key={hint}
          text={HINT_TEXTS[hint]}
          icon="information-outline"
          color="textSecondary"
        />
      ))}
    </>
  );
}

/** Start, end and break of the worker entry at `path`, with their errors and hints. */
export function WorkingTimeFields({ form, path }) {
  const fieldNames = WORKING_TIME_FIELDS.map(field => `${path}.${field}`);
  const [startName, endName, breakName] = fieldNames;
  const [start, end, breakMinutes] = useWatch({
    control: form.control,
    name: fieldNames,
    exact: true,
  });
  const formState = useFormState({ control: form.control, name: fieldNames });
  const errorMessages = new Set(
    fieldNames
      .map(name => form.getFieldState(name, formState).error?.message)
      .filter(Boolean),
  );
  const workingTime = parseWorkingTime({ start, end, breakMinutes });

  function validateFilledFields() {
    form.trigger(fieldNames.filter(name => form.getValues(name)));
  }

  function getTimeInputProps(name, nextFieldName, schema) {
    return {
      ...INTEGER_INPUT_PROPS,
      form,
      name,
      nextFieldName,
      minWidth: 72,
      placeholder: '––:––',
      isErrorMessageHidden: true,
      onChangeText: (text, previousText) => {
        // Adding or deleting the colon of a complete time must not move the focus.
        const isColonEdit =
          countDigits(previousText) === 4 &&
          text.length !== previousText.length;
        if (FOUR_DIGIT_TIME.test(text) && !isColonEdit) {
          form.setFocus(nextFieldName);
        }
      },
      onBlur: () => {
        const time = schema.safeParse(form.getValues(name)).data;
        if (time) {
          form.setValue(name, time);
        }
        validateFilledFields();
      },
    };
  }

  return (
    <Column gap="xs">
      <FieldRow>
        <FormTextField
          label={FIELD_LABELS.start}
          {...getTimeInputProps(startName, endName, startTimeSchema)}
        />
        <FormTextField
          label={FIELD_LABELS.end}
          {...getTimeInputProps(endName, breakName, endTimeSchema)}
        />
        <FormTextField
          form={form}
          name={breakName}
          label={BREAK_INPUT_LABEL}
          minWidth={88}
          isErrorMessageHidden
          {...INTEGER_INPUT_PROPS}
          onBlur={validateFilledFields}
        />
      </FieldRow>
      {[...errorMessages].map(errorMessage => (
        <FieldMessage key={errorMessage} text={errorMessage} />
      ))}
      {workingTime && (
        <WorkingTimeHints
          key={`${start}–${end}`}
          workingTime={workingTime}
          hasNormalizedTimes={
            workingTime.start === start && workingTime.end === end
          }
        />
      )}
      <ValueChips
        form={form}
        name={breakName}
        title={FIELD_LABELS.breakMinutes}
        values={COMMON_BREAKS}
        getAccessibilityLabel={formatBreakLabel}
        onSelect={validateFilledFields}
      />
    </Column>
  );
}
