import { RADIUS } from '../../theme/tokens';
import { themedStyles } from '../../theme/useTheme';

export const useStyles = themedStyles((colors) => ({
  frame: { overflow: 'hidden', borderRadius: RADIUS.card, backgroundColor: colors.hairline },
  thumbnail: { height: 170 },
  zoom: { position: 'absolute', end: 8, top: 8 },
}));
