import { useFieldArray, useWatch } from 'react-hook-form';
import { Button } from '../../components/Button';
import { CardList } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Note } from '../../components/Note';
import { pickFields } from '../../domain/collections';
import { MAX_WORKER_COUNT } from '../../domain/limits';
import { createWorkerEntry } from '../../domain/timesheet';
import {
  toWorkerValues,
  WORKING_TIME_FIELDS,
} from '../../domain/timesheetForm';
import { useDependencies } from '../../hooks/useDependencies';
import { WorkerCard } from './WorkerCard';

/** Offers the workers of the last timesheet until a name has been entered. */
function LastWorkersSuggestions({ form, workerEntryLists, onSelect }) {
  const hasNames = useWatch({
    control: form.control,
    name: 'workerEntries',
    compute: workerValues => workerValues.some(({ name }) => name !== ''),
  });
  if (hasNames || workerEntryLists.length === 0) {
    return null;
  }
  return (
    <CardList>
      {workerEntryLists.map(workerEntries => (
        <ListRow
          key={workerEntries[0].id}
          icon="history"
          title="Wie zuletzt"
          subtitle={workerEntries
            .map(({ name, start, end }) => `${name} · ${start}–${end}`)
            .join('\n')}
          trailing={<Icon name="plus" color="primary" />}
          onPress={() => onSelect(workerEntries)}
        />
      ))}
    </CardList>
  );
}

export function WorkersStep({ form, suggestions }) {
  const { haptics } = useDependencies();
  const { fields, append, remove, replace } = useFieldArray({
    control: form.control,
    name: 'workerEntries',
  });
  const isLimitReached = fields.length >= MAX_WORKER_COUNT;

  function addWorker() {
    const previousTimes = pickFields(
      form.getValues('workerEntries').at(-1),
      WORKING_TIME_FIELDS,
    );
    append(
      { ...toWorkerValues(createWorkerEntry()), ...previousTimes },
      { focusName: `workerEntries.${fields.length}.name` },
    );
    if (fields.length + 1 === MAX_WORKER_COUNT) {
      haptics.triggerLightImpact();
    }
  }

  return (
    <>
      <LastWorkersSuggestions
        form={form}
        workerEntryLists={suggestions.workerEntryLists}
        onSelect={workerEntries =>
          replace(workerEntries.map(createWorkerEntry).map(toWorkerValues))
        }
      />
      {fields.map((field, index) => (
        <WorkerCard
          key={field.id}
          form={form}
          index={index}
          knownWorkers={suggestions.workers}
          onRemove={fields.length > 1 ? () => remove(index) : null}
        />
      ))}
      <Button
        label="Mitarbeiter hinzufügen"
        icon="account-plus-outline"
        variant="secondary"
        disabled={isLimitReached}
        onPress={addWorker}
      />
      {isLimitReached && (
        <Note
          text={`Höchstens ${MAX_WORKER_COUNT} Mitarbeiter je Stundenzettel`}
        />
      )}
    </>
  );
}
