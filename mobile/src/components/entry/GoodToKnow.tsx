import type { ReactNode } from 'react';
import { useTranslation } from '../../i18n/useTranslation';
import { Bullets } from '../Bullets';
import { Card } from '../Card';

export function GoodToKnow({ notes }: { notes: string[] }): ReactNode {
  const { t } = useTranslation();
  if (notes.length === 0) return null;
  return (
    <Card title={t('guide.goodToKnow')}>
      <Bullets items={notes} />
    </Card>
  );
}
