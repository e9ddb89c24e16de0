import { istanbulDate } from '@periyol/shared/rules/istanbulTime';
import { findPart } from '@periyol/shared/rules/guide/packLayout';
import type { PackManifest } from '@periyol/shared/schemas/pack';
import type { ReactNode } from 'react';
import { useFormat } from '../../i18n/useFormat';
import { useTranslation } from '../../i18n/useTranslation';
import { sumOf } from '../../pack/installPack';
import { Cluster } from '../Cluster';
import { Fact } from '../Fact';
import { Notice } from '../Notice';
import { useMegabytes } from './useMegabytes';

export function InstalledFacts({ manifest }: { manifest: PackManifest }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const megabytes = useMegabytes();
  const { version, publishedAt, parts } = manifest;
  return (
    <>
      <Cluster>
        <Fact
          icon="book-open-variant"
          label={t('pack.edition', { version })}
          value={format.date(istanbulDate(new Date(publishedAt)), 'full')}
        />
        <Fact
          icon="cellphone"
          label={t('pack.onThisPhone')}
          value={megabytes(sumOf(parts, (part) => part.unpackedBytes))}
        />
      </Cluster>
      {!findPart(parts, 'tiles') && <Notice title={t('pack.noMap')} />}
    </>
  );
}
