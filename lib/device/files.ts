import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { A4 } from '@/constants/paper';
import type { Files } from '@/lib/services';
import { pause } from '@/lib/utils/pause';

const EXPORTS_FOLDER = 'exports';
/** Ours, expo-print's and expo-document-picker's. */
const CACHE_FOLDERS = [EXPORTS_FOLDER, 'Print', 'DocumentPicker'];

const SHEET_OPENING_MILLISECONDS = 1_000;

export const files: Files = {
  async deliver({ name, mimeType, content }) {
    const file = exportNamed(name);
    file.create({ overwrite: true });
    file.write(content);
    await offer(file, mimeType);
  },

  async print({ name, html }) {
    const { width, height, margin } = A4;
    // iOS takes its margins from here, and Android from the page's own `@page` rule.
    const margins = { top: margin, right: margin, bottom: margin, left: margin };
    // Without a zoom of its own, the page would follow the font size set on an Android phone.
    const { uri } = await printToFileAsync({ html, width, height, margins, textZoom: 100 });
    const file = exportNamed(`${name}.pdf`);
    await new File(uri).move(file, { overwrite: true });
    await offer(file, 'application/pdf');
  },

  async pick() {
    // Android labels JSON files inconsistently, so every type is accepted and the content decides.
    const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
    if (!assets?.[0]) return undefined;
    const file = new File(assets[0].uri);
    return { bytes: file.size, text: () => file.text() };
  },

  async clearCache() {
    for (const name of CACHE_FOLDERS) {
      const folder = new Directory(Paths.cache, name);
      if (folder.exists) folder.delete();
    }
  },
};

function exportNamed(name: string): File {
  const folder = new Directory(Paths.cache, EXPORTS_FOLDER);
  folder.create({ idempotent: true });
  return new File(folder, name);
}

/** Waits long enough to hear that the sheet failed to open, but not for a share that may never settle. */
function offer(file: File, mimeType: string): Promise<void> {
  return Promise.race([shareAsync(file.uri, { mimeType }), pause(SHEET_OPENING_MILLISECONDS)]);
}
