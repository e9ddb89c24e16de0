import type { Picture } from '@periyol/shared/schemas/basics';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../theme/useTheme';
import { Cover } from './Cover';
import { Eyebrow } from './Eyebrow';
import { Text } from './Text';

interface Props {
  picture: Picture;
  eyebrow: string;
  title: string;
  caption?: string;
  minHeight?: number;
}

/** A full-bleed picture with white text over its darkened foot. */
export function Hero({ picture, eyebrow, title, caption, minHeight = 300 }: Props): ReactNode {
  const { scrim } = useTheme().colors;
  return (
    <View style={[styles.hero, { minHeight, backgroundColor: scrim }]}>
      <Cover picture={picture} size="full" style={[StyleSheet.absoluteFill, { backgroundColor: scrim }]} />
      <LinearGradient
        colors={[`${scrim}00`, `${scrim}99`, `${scrim}D9`]}
        locations={[0, 0.4, 1]}
        style={styles.words}
      >
        <Eyebrow color="onDark">{eyebrow}</Eyebrow>
        <Text variant="hero" color="onDark">
          {title}
        </Text>
        {caption !== undefined && <Text color="onDark">{caption}</Text>}
      </LinearGradient>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { justifyContent: 'flex-end' },
  words: { gap: 3, paddingHorizontal: 20, paddingTop: 52, paddingBottom: 16 },
});
