import { themedStyles } from '../../theme/useTheme';

export const useStyles = themedStyles((colors) => ({
  table: { paddingHorizontal: 10 },
  row: { gap: 2, paddingTop: 8, borderTopWidth: 1, borderColor: colors.hairline },
  cells: { flexDirection: 'row', gap: 8 },
  cell: { flex: 1 },
}));
