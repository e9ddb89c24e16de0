import { themedStyles } from '../../theme/useTheme';

export const useStyles = themedStyles((colors) => ({
  period: { gap: 1 },
  quote: { paddingStart: 10, borderStartWidth: 2, borderColor: colors.hairline },
}));
