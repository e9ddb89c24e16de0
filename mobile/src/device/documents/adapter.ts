import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { DocumentsAdapter } from './types';

const SHARED_FOLDER = 'Shared';
const COPY_FOLDERS = [SHARED_FOLDER, 'DocumentPicker', 'ImagePicker'];

export const adapter: DocumentsAdapter = {
  async share({ name, mimeType, text }) {
    // The name may hold a user's text, which must not become a path.
    const file = new File(Paths.cache, SHARED_FOLDER, name.replace(/[^\p{L}\p{N}._-]+/gu, '-'));
    file.create({ overwrite: true, intermediates: true });
    file.write(text);
    await shareAsync(file.uri, { mimeType });
  },
  async pick() {
    const picked = (await getDocumentAsync()).assets?.[0];
    if (!picked) return null;
    const file = new File(picked.uri);
    return { sizeBytes: file.size, readText: () => file.text() };
  },
  clearCopies() {
    for (const folder of COPY_FOLDERS.map((name) => new Directory(Paths.cache, name))) {
      if (folder.exists) folder.delete();
    }
  },
};
