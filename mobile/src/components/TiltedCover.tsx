import { writingDirection } from '@periyol/shared/rules/languages';
import type { Picture } from '@periyol/shared/schemas/basics';
import { memo, type ReactNode } from 'react';
import { useLanguage } from '../i18n/useLanguage';
import { Cover } from './Cover';

/** A thumbnail pushed past its card's bottom corner. The card clips it. */
export const TiltedCover = memo(function TiltedCover({
  picture,
  side,
  degrees,
}: {
  picture: Picture;
  side: number;
  degrees: number;
}): ReactNode {
  const tilt = writingDirection(useLanguage()) === 'rtl' ? -degrees : degrees;
  return (
    <Cover
      picture={picture}
      size="thumb"
      style={{
        position: 'absolute',
        end: -side * 0.09,
        bottom: -side * 0.12,
        width: side,
        height: side,
        borderRadius: side * 0.15,
        transform: [{ rotate: `${tilt}deg` }],
      }}
    />
  );
});
