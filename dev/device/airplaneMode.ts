import { apiUrl } from '../apiUrl';
import { controls } from '../controls';

/** Makes calls to the backend fail while the simulated phone is offline. The app's own code still loads. */
export function obeyAirplaneMode(): void {
  const send = window.fetch.bind(window);
  window.fetch = (address, request) =>
    !controls.getState().online && typeof address === 'string' && address.startsWith(apiUrl)
      ? Promise.reject(new TypeError('Network request failed'))
      : send(address, request);
}
