import { FlatList, Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CONTENT_COLUMN, SHADOWS, SIZES, SPACING } from '../theme';
import { Button } from './Button';
import { CardSegment } from './Card';
import { ListRow } from './ListRow';

const FLOATING_BUTTON_CLEARANCE = SIZES.control + SPACING.xxl;

/** The virtualised content of a Screen. Its last row scrolls clear of a FloatingButton. */
export function ScreenList(listProps) {
  const insets = useSafeAreaInsets();
  return (
    <FlatList
      windowSize={7}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={Keyboard.dismiss}
      contentContainerStyle={[
        styles.content,
        { paddingBottom: insets.bottom + FLOATING_BUTTON_CLEARANCE },
      ]}
      {...listProps}
    />
  );
}

/** A ScreenList that shows `items`, each with an `id`, as the ListRows of one card. */
export function ScreenRowList({ items, getRowProps, header }) {
  return (
    <ScreenList
      data={items}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      renderItem={({ item, index }) => (
        <CardSegment isFirst={index === 0} isLast={index === items.length - 1}>
          <ListRow {...getRowProps(item)} />
        </CardSegment>
      )}
    />
  );
}

export function FloatingButton(buttonProps) {
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[styles.buttonContainer, { bottom: insets.bottom + SPACING.l }]}
    >
      <Button icon="plus" style={styles.button} {...buttonProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  content: { ...CONTENT_COLUMN, paddingHorizontal: SPACING.l },
  header: { paddingTop: SPACING.l },
  buttonContainer: {
    ...CONTENT_COLUMN,
    position: 'absolute',
    alignItems: 'flex-end',
    paddingHorizontal: SPACING.l,
    pointerEvents: 'box-none',
  },
  button: { boxShadow: SHADOWS.floating },
});
