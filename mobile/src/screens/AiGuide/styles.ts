import { RADIUS, TARGET } from '../../theme/tokens';
import { themedStyles } from '../../theme/useTheme';

export const useStyles = themedStyles((colors) => ({
  suggestions: { paddingVertical: 10, gap: 8 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    padding: 4,
    borderRadius: RADIUS.large,
    borderWidth: 1,
    borderColor: colors.fieldEdge,
    backgroundColor: colors.card,
  },
  input: { flex: 1, minWidth: 0, minHeight: TARGET, paddingHorizontal: 12, borderRadius: RADIUS.banner },
}));
