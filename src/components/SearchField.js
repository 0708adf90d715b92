import { TextInput } from 'react-native';
import {
  createThemedStyles,
  FONT_FAMILIES,
  CAPPED_FONT_SCALE,
  RADII,
  SIZES,
  SPACING,
  TEXT_SIZES,
  useColors,
} from '../theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Row } from './Layout';

export function SearchField({ value, placeholder, onChangeText }) {
  const styles = useStyles();
  const colors = useColors();
  return (
    <Row style={styles.field}>
      <Icon name="magnify" size={22} />
      <TextInput
        role="searchbox"
        aria-label="Suchen"
        value={value}
        placeholder={placeholder}
        placeholderTextColor={colors.textSecondary}
        maxFontSizeMultiplier={CAPPED_FONT_SCALE}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        onChangeText={onChangeText}
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          label="Suche leeren"
          onPress={() => onChangeText('')}
        />
      )}
    </Row>
  );
}

const useStyles = createThemedStyles(colors => ({
  field: {
    paddingLeft: SPACING.m,
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZES.control,
    outlineWidth: 0,
    outlineStyle: 'solid',
    color: colors.text,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: TEXT_SIZES.body.fontSize,
  },
}));
