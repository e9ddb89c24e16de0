import { StyleSheet } from 'react-native';
import { RADIUS } from '../../theme/tokens';

export const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: 14, paddingVertical: 32, borderRadius: RADIUS.large },
  name: { alignSelf: 'stretch' },
  actions: { justifyContent: 'center' },
});
