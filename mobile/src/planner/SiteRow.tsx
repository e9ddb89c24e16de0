import type { Picture } from '@periyol/shared/schemas/basics';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Cover } from '../components/Cover';
import { Icon, type IconName } from '../components/Icon';
import { Tap, type TapProps } from '../components/Tap';
import { Text } from '../components/Text';
import { RADIUS } from '../theme/tokens';

interface Props extends TapProps {
  picture: Picture;
  title: string;
  caption: string;
  endIcon: IconName;
}

export function SiteRow({ picture, title, caption, endIcon, ...rest }: Props): ReactNode {
  return (
    <Tap depth={0.015} {...rest} style={styles.row}>
      <Cover picture={picture} size="thumb" style={styles.cover} />
      <View style={styles.words}>
        <Text variant="label">{title}</Text>
        <Text variant="small" color="secondary">
          {caption}
        </Text>
      </View>
      <Icon name={endIcon} size={22} color="accent" />
    </Tap>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  cover: { width: 52, height: 52, borderRadius: RADIUS.inset },
  words: { flex: 1 },
});
