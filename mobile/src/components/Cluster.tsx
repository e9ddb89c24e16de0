import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

/** Buttons, tags or facts side by side, wrapping when they run out of room. */
export function Cluster({ style, ...rest }: ViewProps): ReactNode {
  return <View {...rest} style={[styles.cluster, style]} />;
}

const styles = StyleSheet.create({ cluster: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 } });
