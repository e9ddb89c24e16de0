import type { Picture } from '@periyol/shared/schemas/basics';
import { Image } from 'expo-image';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { PictureSize } from '../guide/bundledGuide';
import { useGuideSource } from '../guide/useGuide';
import { themedStyles } from '../theme/useTheme';

/** Balloons over the valleys: the picture for screens that have none of their own. */
export const DAWN_BALLOONS: Picture = { kind: 'illustration', id: 'dawn-balloons' };

interface Props {
  picture: Picture;
  size: PictureSize;
  style?: StyleProp<ViewStyle>;
}

/** Decorative: the text beside a cover always names its subject. */
export const Cover = memo(function Cover({ picture, size, style }: Props): ReactNode {
  const styles = useStyles();
  const source = useGuideSource().picture(picture, size);
  return (
    <View aria-hidden style={[styles.frame, style]}>
      <Image source={source} accessibilityLabel="" contentFit="cover" style={StyleSheet.absoluteFill} />
    </View>
  );
});

const useStyles = themedStyles((colors) => ({
  frame: { overflow: 'hidden', pointerEvents: 'none', backgroundColor: colors.hairline },
}));
