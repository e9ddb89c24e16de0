import type { TextRecognitionAdapter } from '@periyol/mobile/src/device/textRecognition/types';
import { cornersOfBox } from '@periyol/shared/rules/menu/pageLayout';
import { createWorker, OEM, type Worker } from 'tesseract.js';

const LONGEST_SIDE = 2400;

let worker: Promise<Worker> | undefined;

/** The browser decodes the file, so any format and orientation that it can show is read. */
async function decode(uri: string): Promise<OffscreenCanvas> {
  const picture = await createImageBitmap(await (await fetch(uri)).blob());
  const scale = Math.min(1, LONGEST_SIDE / Math.max(picture.width, picture.height));
  const canvas = new OffscreenCanvas(picture.width * scale, picture.height * scale);
  canvas.getContext('2d')?.drawImage(picture, 0, 0, canvas.width, canvas.height);
  return canvas;
}

export const adapter: TextRecognitionAdapter = {
  async read(photoUri) {
    const picture = await decode(photoUri);
    worker ??= createWorker('tur', OEM.LSTM_ONLY, {
      workerPath: '/ocr/worker.min.js',
      corePath: '/ocr/tesseract-core-simd-lstm.wasm.js',
      langPath: '/ocr',
      cacheMethod: 'none',
    });
    const tesseract = await worker;
    // Left to guess the resolution, it reports its guess as a console error.
    await tesseract.setParameters({ user_defined_dpi: '300' });
    const { data } = await tesseract.recognize(picture, { rotateAuto: true }, { blocks: true });
    return (data.blocks ?? [])
      .flatMap(({ paragraphs }) => paragraphs.flatMap(({ lines }) => lines))
      .map(({ text, bbox: { x0, y0, x1, y1 } }) => ({
        text,
        corners: cornersOfBox(x0, y0, x1 - x0, y1 - y0),
      }));
  },
};
