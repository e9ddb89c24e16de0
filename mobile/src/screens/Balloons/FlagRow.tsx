import type { Flag } from '@periyol/shared/rules/balloons/sectors';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { FlagPill } from '../../components/FlagPill';
import { Text } from '../../components/Text';
import { useStyles } from './styles';

interface Props {
  title: string;
  details: (string | false | undefined)[];
  flag: Flag;
}

export function FlagRow({ title, details, flag }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View accessible style={styles.row}>
      <View style={styles.rowWords}>
        <Text variant="label">{title}</Text>
        <Text variant="small" color="secondary">
          {details.filter(Boolean).join('\n')}
        </Text>
      </View>
      <View style={styles.rowPill}>
        <FlagPill flag={flag} />
      </View>
    </View>
  );
}
