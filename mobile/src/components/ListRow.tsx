import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../theme/palettes';
import { TARGET } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Tap, type TapProps } from './Tap';
import { Text } from './Text';

interface Props extends TapProps {
  title: string;
  caption?: string;
  icon?: IconName;
  /** A chevron by default. */
  endIcon?: IconName | null;
  color?: ColorName;
}

/** A line to tap, inside a card or a sheet. */
export function ListRow({
  title,
  caption,
  icon,
  endIcon = 'chevron-right',
  color,
  style,
  ...rest
}: Props): ReactNode {
  return (
    <Tap depth={0.015} {...rest} style={[styles.row, style]}>
      {icon && <Icon name={icon} size={22} color={color ?? 'accent'} />}
      <View style={styles.words}>
        <Text variant="label" color={color}>
          {title}
        </Text>
        {caption !== undefined && (
          <Text variant="small" color="secondary">
            {caption}
          </Text>
        )}
      </View>
      {endIcon && <Icon name={endIcon} color="secondary" />}
    </Tap>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: TARGET, flexDirection: 'row', alignItems: 'center', gap: 12 },
  words: { flex: 1 },
});
