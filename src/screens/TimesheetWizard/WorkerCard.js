import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Column } from '../../components/Layout';
import {
  FieldRow,
  FormTextField,
  INTEGER_INPUT_PROPS,
  NAME_INPUT_PROPS,
} from '../../components/TextField';
import { Touchable } from '../../components/Touchable';
import { FIELD_LABELS } from '../../labels';
import { SIZES, SPACING } from '../../theme';
import { WorkerHours } from './LiveHours';
import { RowCard } from './RowCard';
import { SuggestionField } from './SuggestionField';
import { ValueChips } from './ValueChips';
import { WorkingTimeFields } from './WorkingTimeFields';

const QUALIFICATIONS = ['Meister', 'Geselle', 'Azubi', 'Helfer'];

function OptionalFields({ form, path }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const values = useWatch({
    control: form.control,
    name: [`${path}.qualification`, `${path}.travelMinutes`],
    exact: true,
  });
  const expandFields = () => setIsExpanded(true);
  if (!isExpanded && !values.some(Boolean)) {
    return (
      <Touchable onPress={expandFields} style={styles.expandButton}>
        <AppText size="label" weight="semiBold" color="link">
          Weitere Angaben
        </AppText>
        <Icon name="chevron-down" size={20} color="link" />
      </Touchable>
    );
  }
  return (
    <Column>
      <FieldRow>
        <FormTextField
          form={form}
          name={`${path}.qualification`}
          nextFieldName={`${path}.travelMinutes`}
          label={FIELD_LABELS.qualification}
          minWidth={120}
          onFocus={expandFields}
        />
        <FormTextField
          form={form}
          name={`${path}.travelMinutes`}
          label="Fahrzeit (Min.)"
          minWidth={110}
          {...INTEGER_INPUT_PROPS}
          onFocus={expandFields}
        />
      </FieldRow>
      <ValueChips
        form={form}
        name={`${path}.qualification`}
        values={QUALIFICATIONS}
      />
    </Column>
  );
}

export function WorkerCard({ form, index, knownWorkers, onRemove }) {
  const path = `workerEntries.${index}`;
  const otherNames = form
    .getValues('workerEntries')
    .filter((_, otherIndex) => otherIndex !== index)
    .map(({ name }) => name);
  const nameSuggestions = knownWorkers
    .filter(({ name }) => !otherNames.includes(name))
    .map(({ name, qualification }) => ({
      text: name,
      otherValues: { [`${path}.qualification`]: qualification },
    }));
  return (
    <RowCard
      title={`Mitarbeiter ${index + 1}`}
      accessory={<WorkerHours form={form} path={path} />}
      onRemove={onRemove}
    >
      <SuggestionField
        form={form}
        name={`${path}.name`}
        nextFieldName={`${path}.start`}
        label={FIELD_LABELS.name}
        placeholder={FIELD_LABELS.name}
        isLabelHidden
        {...NAME_INPUT_PROPS}
        suggestions={nameSuggestions}
      />
      <WorkingTimeFields form={form} path={path} />
      <OptionalFields form={form} path={path} />
    </RowCard>
  );
}

const styles = StyleSheet.create({
  expandButton: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: SIZES.touchTarget,
    marginTop: -SPACING.m,
  },
});
