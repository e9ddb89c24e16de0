import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RADIUS } from '../../theme/tokens';
import { themedStyles } from '../../theme/useTheme';
import { Icon } from '../Icon';
import { Text } from '../Text';

interface Props {
  title: string;
  detail: string;
  children: ReactNode;
}

export function PackBanner({ title, detail, children }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.banner}>
      <View style={styles.top}>
        <View style={styles.words}>
          <Text role="heading" aria-level={2} variant="section" color="onDark">
            {title}
          </Text>
          <Text color="onDark">{detail}</Text>
        </View>
        <Icon name="map-check-outline" size={40} color="accentFill" />
      </View>
      {children}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  banner: { padding: 18, gap: 14, borderRadius: RADIUS.banner, backgroundColor: colors.banner },
  top: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  words: { flex: 1, gap: 4 },
}));
