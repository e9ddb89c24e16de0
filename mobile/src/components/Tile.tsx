import type { Picture } from '@periyol/shared/schemas/basics';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Pastel } from '../theme/palettes';
import { RADIUS, SHADOW, TYPE_SCALE } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { useColumns } from './Grid';
import { Icon, type IconName } from './Icon';
import { Tap, type TapProps } from './Tap';
import { Text } from './Text';
import { TiltedCover } from './TiltedCover';

const PADDING = 14;
const ROOM_BESIDE_COVER = 125;
const COVER_REACH = 56;
const REGULAR_TO_BOLD = 0.94;

function letterEm(letter: string): number {
  if (/[iljtfrıIİ]/.test(letter)) return 0.38;
  return /[mwжмфшщыю]/i.test(letter) ? 0.94 : 0.65;
}

function longestWordEm(text: string): number {
  const words = text.match(/[A-ӿ’']+/g) ?? [];
  return Math.max(1, ...words.map((word) => [...word].reduce((sum, letter) => sum + letterEm(letter), 0)));
}

/** Smaller type for a long German or Russian word, which would otherwise be broken in the middle. */
function fitLongestWord(title: string, room: number): { fontSize: number } | null {
  const fitting = Math.floor(room / longestWordEm(title));
  return fitting < TYPE_SCALE.tile.fontSize
    ? { fontSize: Math.max(TYPE_SCALE.caption.fontSize, fitting) }
    : null;
}

function fitsBesideCover(caption: string, room: number): boolean {
  const width = longestWordEm(caption) * TYPE_SCALE.small.fontSize * REGULAR_TO_BOLD;
  return room >= Math.max(ROOM_BESIDE_COVER, width + COVER_REACH);
}

interface Props extends TapProps {
  title: string;
  caption?: string;
  pastel: Pastel;
  icon?: IconName;
  picture?: Picture;
}

/** A pastel card for a `Grid`, with an icon or with a cover that spills off its corner. */
export function Tile({ title, caption, pastel, icon, picture, style, ...rest }: Props): ReactNode {
  const { colors } = useTheme();
  const room = useColumns().width - 2 * PADDING;
  return (
    <Tap
      {...rest}
      style={[styles.tile, picture && styles.pictured, { backgroundColor: colors[pastel] }, style]}
    >
      {picture && <TiltedCover picture={picture} side={74} degrees={10} />}
      {icon && <Icon name={icon} size={26} color="accent" />}
      <Text variant="tile" style={fitLongestWord(title, room)}>
        {title}
      </Text>
      {caption !== undefined && (
        <Text
          variant="small"
          color="secondary"
          style={picture && (fitsBesideCover(caption, room) ? styles.besideCover : styles.aboveCover)}
        >
          {caption}
        </Text>
      )}
    </Tap>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    minHeight: 72,
    gap: 3,
    padding: PADDING,
    borderRadius: RADIUS.tile,
    overflow: 'hidden',
    boxShadow: SHADOW.pastel,
  },
  pictured: { minHeight: 122, paddingBottom: 8 },
  aboveCover: { marginBottom: 60 },
  besideCover: { marginEnd: COVER_REACH, minHeight: 60 },
});
