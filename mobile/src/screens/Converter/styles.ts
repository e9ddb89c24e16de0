import { RADIUS, SHADOW, TYPE_SCALE } from '../../theme/tokens';
import { themedStyles } from '../../theme/useTheme';

export const useStyles = themedStyles((colors) => ({
  amount: { fontSize: TYPE_SCALE.figure.fontSize, lineHeight: TYPE_SCALE.figure.lineHeight },
  result: {
    gap: 2,
    padding: 18,
    paddingTop: 14,
    borderRadius: RADIUS.large,
    backgroundColor: colors.peach,
    boxShadow: SHADOW.pastel,
  },
  source: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    paddingTop: 10,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
  },
}));
