import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { Button } from '../../components/Button';
import { EmergencyButton } from '../../components/EmergencyButton';
import { Preferences } from '../../components/preferences/Preferences';
import { StorageNotice } from '../../components/StorageNotice';
import { WelcomeHero } from '../../components/WelcomeHero';
import { LazyPackCard } from '../../components/pack/LazyPackCard';
import { useTranslation } from '../../i18n/useTranslation';
import { AfterFirstScreen } from '../../loading/AfterFirstScreen';
import { laterPart } from '../../loading/laterPart';
import { useServices } from '../../services/context';
import { useChangeSettings } from '../../stores/settings';
import { useStyles } from './styles';

const DeletionStatus = laterPart('DeletionStatus');

export function FirstRunScreen(): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const change = useChangeSettings();
  const wasSentHereByDamage = useStore(useServices().stores.trouble, ({ unreadable }) => unreadable);
  return (
    <View style={[styles.page, { paddingBottom: insets.bottom }]}>
      <StatusBar style="light" />
      <View style={[styles.statusBar, { height: insets.top }]} />
      <ScrollView>
        <WelcomeHero />
        <View style={styles.column}>
          <StorageNotice />
          {wasSentHereByDamage && <EmergencyButton />}
          <AfterFirstScreen>
            <DeletionStatus />
          </AfterFirstScreen>
          <Preferences />
          <LazyPackCard placement="firstRun" />
        </View>
      </ScrollView>
      <View style={styles.footer}>
        <Button
          large
          kind="primary"
          label={t('settings.welcome.start')}
          onPress={() => change({ firstRunDone: true })}
        />
      </View>
    </View>
  );
}
