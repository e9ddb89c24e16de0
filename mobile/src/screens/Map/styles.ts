import { GUTTER, RADIUS, SHADOW } from '../../theme/tokens';
import { themedStyles } from '../../theme/useTheme';

export const useStyles = themedStyles((colors) => ({
  chips: { paddingTop: 12, paddingHorizontal: GUTTER, pointerEvents: 'box-none' },
  banner: { marginHorizontal: 12, marginTop: 12, borderRadius: RADIUS.inset, boxShadow: SHADOW.floating },
  hint: { marginHorizontal: 12, marginBottom: 12, borderRadius: RADIUS.inset, boxShadow: SHADOW.floating },
  card: {
    flexShrink: 1,
    marginHorizontal: 12,
    marginBottom: 12,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
    boxShadow: SHADOW.floating,
  },
  cardBody: { padding: 14, gap: 10 },
  cardHead: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  titles: { flex: 1, gap: 2 },
  titleLine: { alignItems: 'center', justifyContent: 'space-between', rowGap: 4 },
  close: { alignSelf: 'flex-start', margin: -9 },
  thumb: { width: 56, height: 56, borderRadius: RADIUS.inset },
}));
