import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Boundary } from '../loading/Boundary';
import { RouteChooser } from '../planner/RouteChooser';
import type { GuideTarget } from '../planner/useAddFromGuide';
import { Sheet, type SheetControl } from './Sheet';
import { Spinner } from './Spinner';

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
