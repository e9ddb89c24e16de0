import { COLUMN, GUTTER, RADIUS } from '../../theme/tokens';
import { themedStyles } from '../../theme/useTheme';

export type Speaker = 'start' | 'end';

export const SPEAKER_PASTELS = { start: 'sky', end: 'peach' } as const;

export const useStyles = themedStyles((colors) => ({
  pickers: { ...COLUMN, paddingHorizontal: GUTTER, paddingTop: GUTTER, paddingBottom: 4 },
  speakers: { flexDirection: 'row', gap: 10 },
  speaker: { flex: 1 },
  talk: {
    flexGrow: 1,
    alignItems: 'center',
    padding: 12,
    borderRadius: RADIUS.tile,
    borderWidth: 2,
    borderColor: 'transparent',
    userSelect: 'none',
  },
  talking: { borderColor: colors.accentEdge },
  disc: {
    width: 60,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: 8,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.card,
  },
  liveDisc: { backgroundColor: colors.accentFill },
  turn: { flexDirection: 'row', alignItems: 'center', paddingEnd: 4 },
  words: { flexShrink: 1, gap: 2 },
}));
