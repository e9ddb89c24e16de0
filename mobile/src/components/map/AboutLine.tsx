import type { ReactNode } from 'react';
import type { Localized } from '@periyol/shared/rules/guide/localize';
import { lineLengthKm } from '@periyol/shared/rules/map/trailLine';
import { lineFit } from '@periyol/shared/rules/map/trailProgress';
import { writeGpx } from '@periyol/shared/rules/map/writeGpx';
import type { Trail, TrailLine } from '@periyol/shared/schemas/trail';
import { useFormat } from '../../i18n/useFormat';
import { useTranslation } from '../../i18n/useTranslation';
import { useServices } from '../../services/context';
import { Button } from '../Button';
import { Tag } from '../Tag';
import { Text } from '../Text';
import { useToast } from '../Toast';

interface Props {
  trail: Localized<Trail> & { line: TrailLine };
}

export function LineAccuracy({ line }: { line: TrailLine }): ReactNode {
  const { t } = useTranslation();
  const isWalked = line.accuracy === 'walked';
  return (
    <Tag
      tone={isWalked ? 'success' : 'warning'}
      icon={isWalked ? 'check' : 'alert-outline'}
      label={t(`map.line.${line.accuracy}`)}
    />
  );
}

/** Says so when the line is not the walk whose distance and time the guide states. */
export function LineCoverage({ trail }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const fit = lineFit(trail);
  const lengths = {
    line: format.number(lineLengthKm(trail.line.segments), 1),
    trail: format.number(trail.distanceKm, 1),
  };
  return (
    fit !== 'whole' && (
      <Text variant="small" color="secondary">
        {t(`map.line.${fit}`, lengths)}
      </Text>
    )
  );
}

export function GpxButton({ trail: { id, names, line } }: Props): ReactNode {
  const { t } = useTranslation();
  const { loadAdapter } = useServices();
  const toast = useToast();
  const share = async (): Promise<void> => {
    const text = writeGpx({ name: names, caveat: t(`map.line.${line.accuracy}`), line });
    await (
      await loadAdapter('documents')
    ).share({ name: `${id}.gpx`, mimeType: 'application/gpx+xml', text });
  };
  return (
    <Button
      icon="export-variant"
      label={t('map.line.export')}
      onPress={() => void share().catch(() => toast({ message: t('common.couldNotOpen') }))}
    />
  );
}
