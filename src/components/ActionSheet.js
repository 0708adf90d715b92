import { CardList } from './Card';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

function ActionRow({ action, onClose }) {
  const color = action.isDestructive ? 'error' : 'primary';
  return (
    <ListRow
      title={action.label}
      titleColor={color}
      trailing={<Icon name={action.icon} color={color} />}
      disabled={action.isDisabled}
      onPress={() => {
        onClose();
        action.onPress();
      }}
    />
  );
}

/** `actionGroups` are arrays of `{ label, icon, onPress, isDestructive, isDisabled }`. */
export function ActionSheet({ actionGroups, onClose, ...sheetProps }) {
  return (
    <Sheet onClose={onClose} {...sheetProps}>
      {actionGroups.map(actions => (
        <CardList key={actions[0].label} isInset>
          {actions.map(action => (
            <ActionRow key={action.label} action={action} onClose={onClose} />
          ))}
        </CardList>
      ))}
    </Sheet>
  );
}
