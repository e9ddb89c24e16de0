import { GOREME, nearestTo, type Point } from '@periyol/shared/rules/geo';
import { formatPoint } from '@periyol/shared/rules/map/mapLinks';
import type { ReactNode } from 'react';
import { ChoiceField } from '../components/form/ChoiceField';
import { Sheet } from '../components/Sheet';
import { Spinner } from '../components/Spinner';
import { useSheet } from '../hooks/useSheet';
import { dotted } from '../i18n/dotted';
import { useTranslation } from '../i18n/useTranslation';
import { Boundary } from '../loading/Boundary';
import { PointPicker } from './PointPicker';
import { usePlanning } from './usePlanning';

interface Props {
  value: Point | null | undefined;
  invalid: boolean;
  /** What having no position means, where that is allowed. */
  withoutPoint?: string;
  onChange: (point: Point | null) => void;
}

export function PointField({ value, invalid, withoutPoint, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const { guide, stay } = usePlanning();
  const sheet = useSheet();
  const pick = (point: Point): void => {
    sheet.control.onClose();
    onChange(point);
  };
  return (
    <>
      <ChoiceField
        label={t('planner.point.label')}
        icon="map-marker-outline"
        // The isolate keeps latitude ahead of longitude in Arabic.
        value={
          value ? dotted(nearestTo(value, guide.regions)?.names, `\u2066${formatPoint(value)}\u2069`) : null
        }
        placeholder={withoutPoint ?? t('planner.point.choose')}
        error={invalid ? t('planner.point.missing') : undefined}
        onPress={sheet.show}
        onClear={withoutPoint === undefined ? undefined : () => onChange(null)}
      />
      <Sheet {...sheet.control} title={t('planner.point.choose')} subtitle={t('planner.point.hint')}>
        <Boundary loading={<Spinner />}>
          <PointPicker initial={value ?? stay?.point ?? GOREME} onPick={pick} />
        </Boundary>
      </Sheet>
    </>
  );
}
