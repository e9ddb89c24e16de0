import { App } from '@periyol/mobile/src/App';
import { registerRootComponent } from 'expo';
import { lazy } from 'react';
import { enableScreens } from 'react-native-screens';
import { apiUrl } from './apiUrl';
import { previewClock } from './controls';
import { obeyAirplaneMode } from './device/airplaneMode';
import { browserDevice } from './device/browserDevice';
import { installFonts } from './device/fonts';
import { showHandovers } from './handoverBanner';

const WIDE_WINDOW = 820;

// On a wide window this page draws the frame and the panel, and the frame loads it again at a phone's width.
if (window.innerWidth >= WIDE_WINDOW && location.search !== '?bare') {
  registerRootComponent(lazy(async () => ({ default: (await import('./panel/Preview')).Preview })));
} else {
  installFonts();
  // A phone takes hidden tabs out of the layout by default; a browser only when asked.
  enableScreens();
  obeyAirplaneMode();
  showHandovers();
  registerRootComponent(() => <App device={browserDevice} clock={previewClock} apiUrl={apiUrl} />);
}
