import { CardList } from './Card';
import { OptionRow } from './ListRow';
import { Sheet } from './Sheet';

/** `options` are `{ value, label, leading }`. Choosing one closes the sheet. */
export function OptionSheet({
  title,
  options,
  selectedValue,
  onSelect,
  onClose,
}) {
  return (
    <Sheet title={title} onClose={onClose}>
      <CardList isInset role="radiogroup">
        {options.map(({ value, label, leading }) => (
          <OptionRow
            key={label}
            title={label}
            leading={leading}
            isSelected={value === selectedValue}
            onPress={() => {
              onClose();
              onSelect(value);
            }}
          />
        ))}
      </CardList>
    </Sheet>
  );
}
