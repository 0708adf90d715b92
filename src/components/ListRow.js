import { StyleSheet, View } from 'react-native';
import { SIZES, SPACING } from '../theme';
import { AppText } from './AppText';
import { Avatar } from './Avatar';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { Touchable } from './Touchable';

/** A row of a CardList. With `onPress` it is a button, and `trailing` defaults to a chevron. */
export function ListRow({
  title,
  subtitle,
  value,
  titleColor,
  icon,
  leading,
  trailing,
  onPress,
  children,
  ...touchableProps
}) {
  const content = (
    <>
      {icon ? <Avatar icon={icon} /> : leading}
      <Column isFlexible>
        <Row isSpread isWrapping>
          <AppText weight="medium" color={titleColor}>
            {title}
          </AppText>
          {Boolean(value) && (
            <AppText weight="semiBold" isTabular>
              {value}
            </AppText>
          )}
        </Row>
        {Boolean(subtitle) && (
          <AppText size="label" color="textSecondary">
            {subtitle}
          </AppText>
        )}
        {children}
      </Column>
      {trailing === undefined && onPress ? (
        <Icon name="chevron-right" />
      ) : (
        trailing
      )}
    </>
  );
  if (!onPress) {
    return (
      <View accessible style={styles.row}>
        {content}
      </View>
    );
  }
  return (
    <Touchable onPress={onPress} style={styles.row} {...touchableProps}>
      {content}
    </Touchable>
  );
}

/** One choice of a single selection. */
export function OptionRow({ isSelected, ...rowProps }) {
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      titleColor={isSelected ? 'primary' : 'text'}
      trailing={isSelected && <Icon name="check" color="primary" />}
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.m,
    minHeight: SIZES.control,
    paddingHorizontal: SPACING.l,
    paddingVertical: SPACING.m,
  },
});
