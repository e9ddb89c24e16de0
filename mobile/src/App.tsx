import { Activity, useDeferredValue, useLayoutEffect, useReducer, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { WordlessEmergencyButton } from './components/EmergencyButton';
import { Mirrored } from './components/Mirrored';
import { ToastHost } from './components/Toast';
import { useIsDrawn } from './hooks/useIsDrawn';
import { translatorFor } from './i18n/translator';
import { LanguageContext } from './i18n/useLanguage';
import { useLoaded } from './loading/arrivals';
import { Boundary } from './loading/Boundary';
import { Navigation } from './navigation/Navigation';
import { CrashNotice } from './navigation/ScreenBoundary';
import { FirstRunScreen } from './screens/FirstRun/FirstRunScreen';
import { ServicesContext } from './services/context';
import { createServices, type Surroundings } from './services/createServices';
import { startUp } from './services/startUp';
import { useSetting } from './stores/settings';
import { ThemeProvider } from './theme/ThemeProvider';

/** Explore is prepared out of sight while the visitor reads First run. */
function FirstRunOrTabs(): ReactNode {
  const firstRunDone = useSetting('firstRunDone');
  const isDrawn = useIsDrawn();
  return (
    <>
      {!firstRunDone && <FirstRunScreen />}
      <Activity mode={firstRunDone ? 'visible' : 'hidden'}>
        {(firstRunDone || isDrawn) && <Navigation />}
      </Activity>
    </>
  );
}

function Shell(): ReactNode {
  // Deferred, so that the old language stays on screen while the new one loads.
  const language = useDeferredValue(useSetting('lang'));
  useLoaded(translatorFor(language));
  return (
    <LanguageContext value={language}>
      <ThemeProvider>
        <Mirrored style={styles.fill}>
          <Boundary
            failed={(retry) => (
              <ScrollView contentContainerStyle={styles.crash}>
                <CrashNotice retry={retry} />
              </ScrollView>
            )}
          >
            <FirstRunOrTabs />
          </Boundary>
          <ToastHost />
        </Mirrored>
      </ThemeProvider>
    </LanguageContext>
  );
}

function Launch({ restart, ...surroundings }: Surroundings & { restart: () => void }): ReactNode {
  const [services] = useState(() => createServices(surroundings, restart));
  const [hasStarted, setStarted] = useState(false);
  useLayoutEffect(() => void startUp(services).finally(() => setStarted(true)), [services]);
  return (
    hasStarted && (
      <ServicesContext value={services}>
        <Boundary
          failed={() => (
            <View style={styles.crash}>
              <WordlessEmergencyButton />
            </View>
          )}
        >
          <Shell />
        </Boundary>
      </ServicesContext>
    )
  );
}

export function App(surroundings: Surroundings): ReactNode {
  const [launch, restart] = useReducer((count: number) => count + 1, 0);
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <Launch key={launch} {...surroundings} restart={restart} />
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  crash: { flexGrow: 1, justifyContent: 'center', gap: 12, padding: 20 },
});
