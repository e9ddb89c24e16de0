import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { RADIUS } from '../theme/tokens';
import { themedStyles } from '../theme/useTheme';
import { Heading } from './Heading';

interface Props extends ViewProps {
  title?: string;
  /** Sits opposite the title. */
  aside?: ReactNode;
}

/** The white hairline card. */
export function Card({ title, aside, style, children, ...rest }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View {...rest} style={[styles.card, style]}>
      {title !== undefined && <Heading variant="row" title={title} aside={aside} />}
      {children}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  card: {
    padding: 14,
    gap: 10,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
}));
