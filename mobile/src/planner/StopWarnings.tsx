import type { StopWarning } from '@periyol/shared/rules/planner/stopWarnings';
import type { ReactNode } from 'react';
import { Cluster } from '../components/Cluster';
import { Tag } from '../components/Tag';
import { useTranslation } from '../i18n/useTranslation';

const CERTAIN: StopWarning[] = ['bookingMissed', 'closed', 'pastLastEntry', 'endsAfterDark', 'afterSunset'];

export function StopWarnings({ warnings }: { warnings: StopWarning[] }): ReactNode {
  const { t } = useTranslation();
  if (warnings.length === 0) return null;
  return (
    <Cluster>
      {warnings.map((warning) => (
        <Tag
          key={warning}
          icon="alert-outline"
          tone={CERTAIN.includes(warning) ? 'danger' : 'warning'}
          label={t(`planner.warning.${warning}`)}
        />
      ))}
    </Cluster>
  );
}
