import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useStyles } from './styles';

/** Leaving the stay or coming back to it, over that leg's strip. */
export function StayLine({ label, children }: { label: string; children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.stayLine}>
      <View style={styles.line}>
        <Icon name="bed-outline" color="accent" />
        <Text variant="label" style={styles.fill}>
          {label}
        </Text>
      </View>
      {children}
    </View>
  );
}
