import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GOREME, isInGuideArea, type Point } from '@periyol/shared/rules/geo';
import { Icon } from '../Icon';
import { LiveMap } from './LiveMap';
import { placing } from './placement';
import type { Scene } from './scene';

const BARE: Scene = { pins: [], lines: [], dot: null };

interface Props {
  initial: Point;
  onChange: (point: Point) => void;
}

/** Picks a point by moving the map under a crosshair. It fills its parent. */
export function MapPicker({ initial, onChange }: Props): ReactNode {
  return (
    <View style={styles.fill}>
      <LiveMap
        {...BARE}
        start={{ points: [isInGuideArea(initial) ? initial : GOREME], zoom: 16 }}
        onMove={onChange}
      />
      <View style={[placing.stage, styles.crosshair]}>
        <Icon name="crosshairs-gps" size={36} color="accent" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, crosshair: { pointerEvents: 'none' } });
