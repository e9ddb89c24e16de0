import { copyFile, mkdir } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { basename, join } from 'node:path';

const FILES = [
  'tesseract.js/dist/worker.min.js',
  'tesseract.js-core/tesseract-core-simd-lstm.wasm.js',
  '@tesseract.js-data/tur/4.0.0_best_int/tur.traineddata.gz',
];

/** Puts Tesseract and its Turkish model where the preview serves them, so that nothing comes from a CDN. */
export async function copyOcrFiles(devFolder: string): Promise<void> {
  const packages = createRequire(join(devFolder, 'package.json'));
  const target = join(devFolder, 'public', 'ocr');
  await mkdir(target, { recursive: true });
  await Promise.all(FILES.map((file) => copyFile(packages.resolve(file), join(target, basename(file)))));
}
