import { pairByPosition } from '@periyol/shared/rules/menu/pairByPosition';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { PhotosAdapter } from '../../device/photos/types';
import { useAdapter } from '../../hooks/useAdapter';
import { useDraft } from '../../hooks/useDraft';
import { useServices } from '../../services/context';

type Source = Parameters<PhotosAdapter['pick']>[0];
type Stage = 'idle' | 'picking' | 'reading' | 'cameraOff' | 'noText' | 'unreadable';

interface Scan {
  stage: Stage;
  start: (source: Source) => void;
  /** Lets the system ask for the camera, and opens it if that is granted. */
  allowCamera: () => void;
}

/** From a tap to the review of a photo's text. `explainCamera` runs in place of the system's first prompt. */
export function useScan(explainCamera: () => void): Scan {
  const navigation = useNavigation();
  const { loadAdapter } = useServices();
  const photos = useAdapter('photos');
  const [, setDraft] = useDraft('menu');
  const [stage, setStage] = useState<Stage>('idle');

  async function read(photoUri: string): Promise<Stage> {
    setStage('reading');
    const page = await loadAdapter('textRecognition')
      .then((recognition) => recognition.read(photoUri))
      .then(pairByPosition, () => null);
    if (!page?.lines.length || !navigation.isFocused()) {
      photos.discard(photoUri);
      if (!page) return 'unreadable';
      return page.lines.length > 0 ? 'idle' : 'noText';
    }
    setDraft(page.lines.join('\n'));
    navigation.navigate('MenuReview', { photoUri, unpairedPrices: page.unpairedPrices });
    return 'idle';
  }

  async function scan(source: Source, mayAsk: boolean): Promise<Stage> {
    if (source === 'camera') {
      const access = await (mayAsk ? photos.requestCameraAccess() : photos.cameraAccess());
      if (access === 'unasked') explainCamera();
      if (access !== 'granted') return access === 'denied' ? 'cameraOff' : 'idle';
    }
    const photoUri = await photos.pick(source);
    return photoUri ? read(photoUri) : 'idle';
  }

  function run(source: Source, mayAsk: boolean): void {
    setStage('picking');
    scan(source, mayAsk).then(setStage, () => setStage('unreadable'));
  }

  return { stage, start: (source) => run(source, false), allowCamera: () => run('camera', true) };
}
