import type { DocumentsAdapter } from '@periyol/mobile/src/device/documents/types';
import { controls, handOver } from '../controls';
import { chooseFile } from './chooseFile';

export const adapter: DocumentsAdapter = {
  async share(shared) {
    handOver({ kind: 'document', ...shared });
    const href = URL.createObjectURL(new Blob([shared.text], { type: shared.mimeType }));
    Object.assign(document.createElement('a'), { href, download: shared.name }).click();
  },
  async pick() {
    const file = await chooseFile();
    return file && { sizeBytes: file.size, readText: () => file.text() };
  },
  clearCopies: () => controls.setState({ handovers: [] }),
};
