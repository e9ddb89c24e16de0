import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View, type RefreshControlProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { InViewFirst } from '../loading/InViewFirst';
import { COLUMN, GUTTER, PAGE_COLUMN } from '../theme/tokens';
import { themedStyles } from '../theme/useTheme';
import { Header } from './Header';
import { StorageNotice } from './StorageNotice';

interface Props {
  title: string;
  /** False for a screen that fills the space itself, with a list or a map. */
  scroll?: boolean;
  /** Scrolls with the content, from edge to edge. */
  hero?: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  refreshControl?: ReactElement<RefreshControlProps>;
  /** How many children are drawn first, so that a long page answers a tap at once. */
  blocksInView?: number;
  children: ReactNode;
}

/** Every screen's frame: the header, then a padded column that stays clear of the keyboard and the home bar. */
export function Screen({
  title,
  scroll = true,
  hero,
  footer,
  refreshControl,
  blocksInView = 5,
  children,
}: Props): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const hasTabBar = useNavigation().getState()?.type === 'tab';
  return (
    <View style={[styles.page, !hasTabBar && { paddingBottom: insets.bottom }]}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <Header title={title} />
        <StorageNotice />
        {scroll ? (
          <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" refreshControl={refreshControl}>
            {hero}
            <View style={styles.column}>
              <InViewFirst count={blocksInView}>{children}</InViewFirst>
            </View>
          </ScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {footer && <View style={styles.footer}>{footer}</View>}
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  column: PAGE_COLUMN,
  footer: { ...COLUMN, gap: 8, paddingHorizontal: GUTTER, paddingVertical: 10 },
}));
