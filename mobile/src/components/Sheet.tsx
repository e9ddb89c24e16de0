import { useState, type ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Platform,
  Pressable,
  ScrollView,
  useWindowDimensions,
  View,
} from 'react-native';
import Modal from 'react-native-modal';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTranslation } from '../i18n/useTranslation';
import { COLUMN, GUTTER, RADIUS } from '../theme/tokens';
import { themedStyles, useTheme } from '../theme/useTheme';
import { IconButton } from './IconButton';
import { Mirrored } from './Mirrored';
import { Text } from './Text';

export interface SheetControl {
  open: boolean;
  onClose: () => void;
}

interface Props extends SheetControl {
  title: string;
  subtitle?: string;
  /** Runs once it has left the screen. iOS can present another sheet or the share dialog only then. */
  onHidden?: () => void;
  children: ReactNode;
}

function SheetModal({ open, onClose, onHidden, title, subtitle, children }: Props): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { reducedMotion } = useTheme();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const [inMs, outMs] = reducedMotion ? [1, 1] : [260, 180];
  // onModalHide comes before iOS has dismissed the modal, and presenting anything then freezes the app.
  const hiddenEvent = Platform.OS === 'ios' ? 'onDismiss' : 'onModalHide';
  return (
    <Modal
      aria-label={title}
      isVisible={open}
      onBackButtonPress={onClose}
      {...{ [hiddenEvent]: () => onHidden?.() }}
      customBackdrop={<Pressable aria-hidden tabIndex={-1} onPress={onClose} style={styles.backdrop} />}
      backdropOpacity={0.55}
      deviceWidth={width}
      animationInTiming={inMs}
      animationOutTiming={outMs}
      backdropTransitionInTiming={inMs}
      backdropTransitionOutTiming={outMs}
      statusBarTranslucent
      style={styles.modal}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.holder}>
        <Mirrored onAccessibilityEscape={onClose} style={[styles.sheet, !open && styles.leaving]}>
          <View style={styles.head}>
            <View style={styles.titles}>
              <Text role="heading" aria-level={2} variant="section">
                {title}
              </Text>
              {subtitle !== undefined && (
                <Text variant="small" color="secondary">
                  {subtitle}
                </Text>
              )}
            </View>
            <IconButton icon="close" label={t('common.close')} onPress={onClose} />
          </View>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.body, { paddingBottom: insets.bottom + 20 }]}
          >
            {children}
          </ScrollView>
        </Mirrored>
      </KeyboardAvoidingView>
    </Modal>
  );
}

/** Costs nothing until it is first opened, and keeps what it showed while it slides away. */
export function Sheet({ children, ...props }: Props): ReactNode {
  const [shown, setShown] = useState<{ children: ReactNode }>();
  if (props.open && (!shown || shown.children !== children)) setShown({ children });
  return shown && <SheetModal {...props} {...shown} />;
}

const useStyles = themedStyles((colors) => ({
  modal: { margin: 0, justifyContent: 'flex-end' },
  backdrop: { flex: 1, backgroundColor: colors.scrim },
  holder: { ...COLUMN, maxHeight: '92%' },
  sheet: {
    flexShrink: 1,
    borderTopWidth: 1,
    borderColor: colors.hairline,
    borderTopLeftRadius: RADIUS.banner,
    borderTopRightRadius: RADIUS.banner,
    backgroundColor: colors.page,
  },
  // A double tap must not act twice while the sheet slides away.
  leaving: { pointerEvents: 'none' },
  head: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: GUTTER,
    paddingEnd: 6,
    paddingTop: 12,
    paddingBottom: 6,
  },
  titles: { flex: 1 },
  body: { paddingHorizontal: GUTTER, paddingTop: 4, gap: 12 },
}));
