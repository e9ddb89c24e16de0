import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RADIUS } from '../theme/tokens';
import { themedStyles } from '../theme/useTheme';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import type { Action } from './Notice';
import { Text } from './Text';

interface Props {
  icon: IconName;
  title?: string;
  message: string;
  action?: Action;
}

export function EmptyState({ icon, title, message, action }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.empty}>
      <View style={styles.disc}>
        <Icon name={icon} size={30} color="accent" />
      </View>
      {title !== undefined && (
        <Text variant="section" align="center">
          {title}
        </Text>
      )}
      <Text variant="prose" color="secondary" align="center">
        {message}
      </Text>
      {action && <Button kind="primary" {...action} />}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  empty: { alignItems: 'center', gap: 12, padding: 20 },
  disc: {
    width: 64,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.peach,
  },
}));
