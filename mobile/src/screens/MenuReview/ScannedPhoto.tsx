import { Image } from 'expo-image';
import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { useAdapter } from '../../hooks/useAdapter';
import { useTranslation } from '../../i18n/useTranslation';
import { useStyles } from './styles';

/** The photo to check the text against. The app's copy of it is deleted when the review is left. */
export function ScannedPhoto({ uri }: { uri: string }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const photos = useAdapter('photos');
  const [aspectRatio, setAspectRatio] = useState(1);
  const [enlarged, setEnlarged] = useState(false);
  useEffect(() => () => photos.discard(uri), [photos, uri]);
  return (
    <View style={styles.frame}>
      <Image
        source={{ uri }}
        cachePolicy="none"
        contentFit="contain"
        accessibilityLabel={t('tools.review.photo')}
        onLoad={({ source }) => setAspectRatio(source.width / source.height)}
        style={enlarged ? { aspectRatio } : styles.thumbnail}
      />
      <IconButton
        kind="floating"
        icon={enlarged ? 'arrow-collapse' : 'arrow-expand'}
        label={t('tools.review.enlarge')}
        aria-expanded={enlarged}
        onPress={() => setEnlarged(!enlarged)}
        style={styles.zoom}
      />
    </View>
  );
}
