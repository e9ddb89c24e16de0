import { StyleSheet } from 'react-native';
import { PAGE_COLUMN } from '../../theme/tokens';

export const styles = StyleSheet.create({ list: PAGE_COLUMN, stack: { gap: PAGE_COLUMN.gap } });
