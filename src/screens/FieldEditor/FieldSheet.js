import { Chip } from '../../components/Chip';
import { Column, Row } from '../../components/Layout';
import { SectionHeader } from '../../components/Section';
import { Sheet } from '../../components/Sheet';
import { FORM_FIELD_GROUPS } from '../../domain/formFields';

export function FieldSheet({ fieldPositions, onSelect, onClose }) {
  return (
    <Sheet
      title="Feld hinzufügen"
      subtitle="Bei Mitarbeitern die erste Zeile platzieren; drei weitere folgen ihr."
      onClose={onClose}
    >
      {FORM_FIELD_GROUPS.map(({ title, fields }) => (
        <Column key={title}>
          <SectionHeader title={title} />
          <Row isWrapping>
            {fields.map(({ key, label }) => (
              <Chip
                key={key}
                label={label}
                icon={key in fieldPositions ? 'check' : 'plus'}
                isSelected={key in fieldPositions}
                onPress={() => onSelect(key)}
              />
            ))}
          </Row>
        </Column>
      ))}
    </Sheet>
  );
}
