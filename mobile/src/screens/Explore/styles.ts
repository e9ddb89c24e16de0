import { COLUMN, GUTTER, RADIUS } from '../../theme/tokens';
import { themedStyles } from '../../theme/useTheme';

export const useStyles = themedStyles((colors) => ({
  content: { paddingBottom: 32 },
  searchRow: { ...COLUMN, padding: GUTTER, paddingBottom: 5 },
  chipsRow: { ...COLUMN, paddingHorizontal: GUTTER, paddingVertical: 7 },
  row: { ...COLUMN, paddingHorizontal: GUTTER, paddingVertical: 5 },
  end: { ...COLUMN, gap: 12, paddingHorizontal: GUTTER, paddingTop: 12 },
  search: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: 12,
    borderRadius: RADIUS.field,
    borderWidth: 1,
    borderColor: colors.fieldEdge,
    overflow: 'hidden',
    backgroundColor: colors.card,
  },
  searchOpen: { borderColor: colors.accentEdge },
  searchInput: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: 8,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  searchButton: {
    alignSelf: 'stretch',
    justifyContent: 'center',
    paddingHorizontal: 18,
    backgroundColor: colors.accentFill,
  },
}));
