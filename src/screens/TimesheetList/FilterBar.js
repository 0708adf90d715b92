import { useState } from 'react';
import { Avatar } from '../../components/Avatar';
import { IconButton } from '../../components/IconButton';
import { Column, Row } from '../../components/Layout';
import { OptionSheet } from '../../components/OptionSheet';
import { SearchField } from '../../components/SearchField';
import { STATUS_APPEARANCES } from '../../components/StatusChip';
import { STATUSES } from '../../domain/status';
import { STATUS_LABELS } from '../../labels';
import { createThemedStyles, RADII, SIZES } from '../../theme';

const STATUS_OPTIONS = [
  {
    value: null,
    label: 'Alle',
    leading: <Avatar icon="format-list-bulleted" size={32} />,
  },
  ...STATUSES.map(status => ({
    value: status,
    label: STATUS_LABELS[status],
    leading: <Avatar {...STATUS_APPEARANCES[status]} size={32} />,
  })),
];

export function FilterBar({
  searchQuery,
  status,
  onSearchQueryChange,
  onStatusChange,
}) {
  const styles = useStyles();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <Row>
      <Column isFlexible>
        <SearchField
          value={searchQuery}
          placeholder="Auftrag, Kunde oder Ort"
          onChangeText={onSearchQueryChange}
        />
      </Column>
      <IconButton
        icon="filter-variant"
        label="Filter"
        color={status ? 'header' : 'onHeader'}
        style={[styles.filterButton, status && styles.activeFilterButton]}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <OptionSheet
          title="Nach Status filtern"
          options={STATUS_OPTIONS}
          selectedValue={status}
          onSelect={onStatusChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Row>
  );
}

const useStyles = createThemedStyles(colors => ({
  filterButton: {
    width: SIZES.control,
    height: SIZES.control,
    borderRadius: RADII.card,
    backgroundColor: colors.headerControl,
  },
  activeFilterButton: { backgroundColor: colors.onHeader },
}));
