import { RADIUS } from '../../theme/tokens';
import { themedStyles } from '../../theme/useTheme';

export const useStyles = themedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  rowWords: { flex: 1 },
  rowPill: { maxWidth: '45%' },
  morning: {
    gap: 6,
    padding: 11,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  pills: { flexDirection: 'row', gap: 6 },
  chosenMorning: { padding: 10, borderWidth: 2, borderColor: colors.accentEdge },
  columns: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 10 },
  calendarDay: { width: '14.28%', alignItems: 'center', gap: 2 },
}));
