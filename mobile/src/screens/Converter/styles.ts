import { RADIUS, SHADOW, TYPE_SCALE } from '../../theme/tokens';
import { themedStyles } from '../../theme/useTheme';

export const useStyles = themedStyles((colors) => ({
  amount: { fontSize: TYPE_SCALE.figure.fontSize, lineHeight: TYPE_SCALE.figure.lineHeight },
  result: {
    flexDirection: 'row',
    gap: 8,
    padding: 18,
    borderRadius: RADIUS.large,
    backgroundColor: colors.peach,
    boxShadow: SHADOW.pastel,
  },
  words: { flex: 1, gap: 2 },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    paddingTop: 10,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
  },
}));
