import { RADIUS, SHADOW } from '../../theme/tokens';
import { themedStyles } from '../../theme/useTheme';

export const useStyles = themedStyles((colors) => ({
  current: {
    gap: 14,
    padding: 18,
    borderRadius: RADIUS.large,
    backgroundColor: colors.sky,
    boxShadow: SHADOW.pastel,
  },
  night: { backgroundColor: colors.lilac },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  words: { flex: 1 },
  day: { paddingTop: 10, borderTopWidth: 1, borderTopColor: colors.hairline },
}));
