import type { ReactNode } from 'react';
import { Sheet, type SheetControl } from '../components/Sheet';
import { Spinner } from '../components/Spinner';
import { useTranslation } from '../i18n/useTranslation';
import { Boundary } from '../loading/Boundary';
import { RouteChooser } from './RouteChooser';
import type { GuideTarget } from './useAddFromGuide';

export function AddToRouteSheet({ target, ...sheet }: SheetControl & { target: GuideTarget }): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet {...sheet} title={t('guide.addToRoute')}>
      <Boundary loading={<Spinner />}>
        <RouteChooser target={target} onClose={sheet.onClose} />
      </Boundary>
    </Sheet>
  );
}
