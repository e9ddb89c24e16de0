import { StyleSheet } from 'react-native';
import { COLUMN, GUTTER, TARGET } from '../../theme/tokens';

export const styles = StyleSheet.create({
  list: { ...COLUMN, gap: 12, padding: GUTTER, paddingBottom: 36 },
  stack: { gap: 12 },
  dish: { gap: 8 },
  head: { flexDirection: 'row', alignItems: 'flex-start', gap: 10 },
  words: { flex: 1, gap: 3 },
  prices: { maxWidth: '45%', alignItems: 'flex-end', gap: 4 },
  price: {
    minHeight: TARGET,
    minWidth: TARGET,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  amount: { flexShrink: 1 },
});
