import { useNavigation } from '@react-navigation/native';
import { Children, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View, type RefreshControlProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsDrawn } from '../hooks/useIsDrawn';
import { COLUMN, GUTTER, PAGE_COLUMN } from '../theme/tokens';
import { themedStyles } from '../theme/useTheme';
import { Header } from './Header';
import { StorageNotice } from './StorageNotice';

const BLOCKS_IN_VIEW = 5;

interface Props {
  title: string;
  /** False for a screen that fills the space itself, with a list or a map. */
  scroll?: boolean;
  /** Scrolls with the content, from edge to edge. */
  hero?: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  refreshControl?: ReactElement<RefreshControlProps>;
  children: ReactNode;
}

/** Every screen's frame: the header, then a padded column that stays clear of the keyboard and the home bar. */
export function Screen({ title, scroll = true, hero, footer, refreshControl, children }: Props): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // The top of a long page is drawn first, so that it answers a tap at once.
  const isWhole = useIsDrawn();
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
              {Children.toArray(children).slice(0, isWhole ? undefined : BLOCKS_IN_VIEW)}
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
