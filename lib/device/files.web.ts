import { getDocumentAsync } from 'expo-document-picker';
import type { Files } from '@/lib/services';

const PRINT_FRAME_ID = 'print-frame';
const DOWNLOAD_MILLISECONDS = 60_000;

export const files: Files = {
  async deliver({ name, mimeType, content }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
    link.download = name;
    link.click();
    setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_MILLISECONDS);
  },

  async print({ html }) {
    removePrintFrame();
    const frame = document.createElement('iframe');
    frame.id = PRINT_FRAME_ID;
    frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0; visibility: hidden';
    frame.srcdoc = html;
    await new Promise((resolve) => {
      frame.onload = resolve;
      document.body.append(frame);
    });
    frame.contentWindow?.print();
  },

  async pick() {
    const { assets } = await getDocumentAsync({ type: '*/*', base64: false });
    const [asset] = assets ?? [];
    if (!asset?.file) return undefined;
    const { file, uri } = asset;
    URL.revokeObjectURL(uri);
    return { bytes: file.size, text: () => file.text() };
  },

  clearCache: async () => removePrintFrame(),
};

/** Some browsers go on reading the frame after `print` returns, so it stays until the next use. */
function removePrintFrame(): void {
  document.getElementById(PRINT_FRAME_ID)?.remove();
}
