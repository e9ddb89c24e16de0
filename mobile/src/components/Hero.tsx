import type { Picture } from '@periyol/shared/schemas/basics';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useTabletScale } from '../hooks/useTabletScale';
import { COLUMN } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { Cover, DAWN_BALLOONS } from './Cover';
import { Eyebrow } from './Eyebrow';
import { Text } from './Text';

interface Props {
  picture: Picture;
  eyebrow: string;
  title: string;
  caption?: string;
  /** On a phone. */
  minHeight?: number;
}

/** A full-bleed picture with white text over its darkened foot. */
export function Hero({ picture, eyebrow, title, caption, minHeight = 300 }: Props): ReactNode {
  const { scrim } = useTheme().colors;
  const { width } = useWindowDimensions();
  const scale = useTabletScale();
  // The balloons fly high, so a wide hero gives up the ground rather than the sky.
  const crop = picture === DAWN_BALLOONS && { minHeight: width / 2 };
  return (
    <View style={[styles.hero, { minHeight: minHeight * scale, backgroundColor: scrim }]}>
      <Cover
        picture={picture}
        size="full"
        style={[StyleSheet.absoluteFill, crop, { backgroundColor: scrim }]}
      />
      <LinearGradient colors={[`${scrim}00`, `${scrim}99`, `${scrim}D9`]} locations={[0, 0.4, 1]}>
        <View style={styles.words}>
          <Eyebrow color="onDark">{eyebrow}</Eyebrow>
          <Text variant="hero" color="onDark">
            {title}
          </Text>
          {caption !== undefined && <Text color="onDark">{caption}</Text>}
        </View>
      </LinearGradient>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { justifyContent: 'flex-end', overflow: 'hidden' },
  words: { ...COLUMN, gap: 3, paddingHorizontal: 20, paddingTop: 52, paddingBottom: 16 },
});
