import { RADIUS } from '../../theme/tokens';
import { themedStyles } from '../../theme/useTheme';

export const useStyles = themedStyles((colors) => ({
  placard: {
    minHeight: 320,
    justifyContent: 'center',
    padding: 16,
    borderRadius: RADIUS.large,
    backgroundColor: colors.peach,
  },
}));
