import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useTranslation } from '../i18n/useTranslation';
import { useServices } from '../services/context';
import { Notice } from './Notice';

/** Says so when a save has failed or something saved cannot be read. */
export function StorageNotice(): ReactNode {
  const { t } = useTranslation();
  const { stores } = useServices();
  const trouble = useStore(
    stores.trouble,
    ({ unsaved, unreadable }) => (unsaved && 'unsaved') || (unreadable && 'unreadable'),
  );
  if (!trouble) return null;
  const action =
    trouble === 'unsaved'
      ? { label: t('common.tryAgain'), onPress: (): void => stores.retrySaving() }
      : { label: t('common.close'), onPress: (): void => stores.trouble.setState({ unreadable: false }) };
  return (
    <View style={styles.margin}>
      <Notice
        tone="danger"
        icon="alert-outline"
        title={t(`common.${trouble}.title`)}
        detail={t(`common.${trouble}.detail`)}
        action={action}
      />
    </View>
  );
}

const styles = StyleSheet.create({ margin: { margin: 8 } });
