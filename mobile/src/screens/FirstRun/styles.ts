import { COLUMN, GUTTER } from '../../theme/tokens';
import { themedStyles } from '../../theme/useTheme';

export const useStyles = themedStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
  statusBar: { backgroundColor: colors.scrim },
  column: { ...COLUMN, gap: 12, padding: GUTTER },
  footer: {
    ...COLUMN,
    paddingHorizontal: GUTTER,
    paddingVertical: 12,
    borderTopWidth: 1,
    borderColor: colors.hairline,
  },
}));
