import { cornersOfBox } from '@periyol/shared/rules/menu/pageLayout';
import TextRecognition from '@react-native-ml-kit/text-recognition';
import type { TextRecognitionAdapter } from './types';

export const adapter: TextRecognitionAdapter = {
  async read(photoUri) {
    const { blocks } = await TextRecognition.recognize(photoUri);
    return blocks
      .flatMap(({ lines }) => lines)
      .flatMap(({ text, cornerPoints, frame }) => {
        // Corner points follow a tilted line; a frame does not.
        const corners =
          cornerPoints ?? (frame && cornersOfBox(frame.left, frame.top, frame.width, frame.height));
        return corners ? { text, corners } : [];
      });
  },
};
