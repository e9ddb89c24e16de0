import { GUTTER, PAGE_COLUMN, RADIUS, SHADOW } from '../../theme/tokens';
import { themedStyles } from '../../theme/useTheme';

export const useStyles = themedStyles(() => ({
  list: PAGE_COLUMN,
  stack: { gap: 12 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  grow: { flex: 1 },
  line: { marginHorizontal: -GUTTER },
  lineContent: { gap: 10, paddingHorizontal: GUTTER },
  lineTile: { boxShadow: 'none' },
  picture: { borderRadius: RADIUS.banner, overflow: 'hidden' },
  offer: { gap: 10, padding: 16, borderRadius: RADIUS.banner, overflow: 'hidden', boxShadow: SHADOW.pastel },
  offerHead: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: 10 },
  offerNames: { flexGrow: 1, flexShrink: 1, flexBasis: 140, gap: 2 },
  offerFoot: { gap: 8, marginEnd: 66 },
}));
