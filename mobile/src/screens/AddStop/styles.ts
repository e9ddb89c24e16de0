import { StyleSheet } from 'react-native';
import { COLUMN, GUTTER } from '../../theme/tokens';

export const styles = StyleSheet.create({
  list: { ...COLUMN, gap: 12, padding: GUTTER },
  header: { gap: 12 },
});
