import type { ReactNode } from 'react';
import { usePackTiles } from '../pack/usePackTiles';
import { useResumeDownload } from '../pack/useResumeDownload';

export function PackUpkeep(): ReactNode {
  useResumeDownload();
  // Looked up now, so that the first map does not wait for them.
  usePackTiles();
  return null;
}
