import { Image, View } from 'react-native';
import { useImageQuery } from '../hooks/queries';
import { createThemedStyles, PAPER_COLORS, RADII } from '../theme';
import { Avatar } from './Avatar';
import { ListRow } from './ListRow';

/** A ListRow that leads with a stored image, or with `icon` while there is none. */
export function ImageRow({ imageUri, icon, subtitle, ...rowProps }) {
  const styles = useStyles();
  const { data: dataUri } = useImageQuery(imageUri);
  if (dataUri === null) {
    return (
      <ListRow
        leading={<Avatar icon="image-off-outline" tone="warning" />}
        subtitle="Bilddatei fehlt – bitte neu wählen"
        {...rowProps}
      />
    );
  }
  const thumbnail = dataUri && (
    <View aria-hidden style={styles.thumbnail}>
      <Image
        source={{ uri: dataUri }}
        resizeMode="contain"
        style={styles.image}
      />
    </View>
  );
  return (
    <ListRow
      leading={thumbnail ?? <Avatar icon={icon} />}
      subtitle={subtitle}
      {...rowProps}
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  thumbnail: {
    width: 40,
    height: 40,
    padding: 2,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: RADII.badge,
    backgroundColor: PAPER_COLORS.page,
  },
  image: { flex: 1 },
}));
