import { App } from '@periyol/mobile/src/App';
import { registerRootComponent } from 'expo';
import { previewClock } from './controls';
import { browserDevice } from './device/browserDevice';

registerRootComponent(() => (
  <App device={browserDevice} clock={previewClock} apiUrl="http://localhost:8080" />
));
