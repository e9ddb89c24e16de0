import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStore, useStore } from 'zustand';
import { useServices } from '../services/context';
import { perApp } from '../services/perApp';
import { COLUMN, GUTTER, RADIUS, SHADOW, TARGET } from '../theme/tokens';
import { themedStyles } from '../theme/useTheme';
import { Entrance } from './Entrance';
import type { Action } from './Notice';
import { Tap } from './Tap';
import { Text } from './Text';

interface Toast {
  message: string;
  action?: Action;
}

const ABOVE_TAB_BAR = 72;

const toasts = perApp(() => {
  const current = createStore<Toast | null>(() => null);
  return { current, show: (toast: Toast | null): void => current.setState(toast, true) };
});

/** Shows a passing message, with an action such as Undo. A sheet would cover it, so close that first. */
export function useToast(): (toast: Toast) => void {
  return toasts(useServices()).show;
}

export function ToastHost(): ReactNode {
  const styles = useStyles();
  const { current, show } = toasts(useServices());
  const toast = useStore(current);
  const insets = useSafeAreaInsets();
  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => show(null), toast.action ? 10_000 : 5000);
    return () => clearTimeout(timer);
  }, [toast, show]);

  if (!toast) return null;
  const act = (): void => {
    show(null);
    toast.action?.onPress();
  };
  return (
    <Entrance style={[styles.holder, { bottom: insets.bottom + ABOVE_TAB_BAR }]}>
      <View role="status" style={styles.toast}>
        <Text color="onDark" style={styles.message}>
          {toast.message}
        </Text>
        {toast.action && (
          <Tap onPress={act} style={styles.action}>
            <Text variant="label" color="accentFill">
              {toast.action.label}
            </Text>
          </Tap>
        )}
      </View>
    </Entrance>
  );
}

const useStyles = themedStyles((colors) => ({
  holder: { position: 'absolute', start: GUTTER, end: GUTTER },
  toast: {
    ...COLUMN,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 16,
    borderRadius: RADIUS.field,
    backgroundColor: colors.banner,
    boxShadow: SHADOW.floating,
  },
  message: { flex: 1, paddingVertical: 14 },
  action: { minHeight: TARGET, minWidth: TARGET, maxWidth: '45%', justifyContent: 'center' },
}));
