import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({ coordinate: { flexGrow: 1 } });
