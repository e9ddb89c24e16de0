import { RADIUS } from '../../theme/tokens';
import { themedStyles } from '../../theme/useTheme';

export const useStyles = themedStyles((colors) => ({
  placard: { overflow: 'hidden', borderRadius: RADIUS.large, backgroundColor: colors.card },
  statement: { padding: 18 },
  question: { padding: 18, backgroundColor: colors.peach },
  answers: { flexDirection: 'row', gap: 8 },
  answer: {
    flex: 1,
    minHeight: 84,
    justifyContent: 'center',
    padding: 7,
    borderRadius: RADIUS.tile,
    borderWidth: 1,
    borderColor: colors.fieldEdge,
    backgroundColor: colors.card,
  },
  given: { borderWidth: 3, borderColor: colors.text, padding: 5, backgroundColor: colors.accentFill },
}));
