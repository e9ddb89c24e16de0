import type { LinksAdapter } from '@periyol/mobile/src/device/links/types';
import { controls, handOver } from '../controls';

export const adapter: LinksAdapter = {
  async open(url) {
    if (url.startsWith('tel:') && controls.getState().missing.includes('dialler'))
      throw new Error('No dialler');
    handOver({ kind: 'link', url });
    // Only web pages really open, so that a preview never rings 112. Automated runs stay off the network.
    if (url.startsWith('http') && !navigator.webdriver) window.open(url, '_blank', 'noopener');
  },
  openAppSettings: async () => handOver({ kind: 'settings' }),
  shareText: async (text) => handOver({ kind: 'share', text }),
};
