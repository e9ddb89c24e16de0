import type { Localized } from '@periyol/shared/rules/guide/localize';
import type { ReadyPlan } from '@periyol/shared/schemas/readyPlan';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { LargeCard } from '../../components/LargeCard';
import { useGuide } from '../../guide/useGuide';
import { dotted } from '../../i18n/dotted';
import { useTranslation } from '../../i18n/useTranslation';
import { previewPlan } from '../../planner/previewPlan';
import { useAddReadyPlan } from '../../planner/useAddReadyPlan';
import { useWording } from '../../planner/useWording';

// Lilac is kept for the visitor's own routes.
const PASTELS = ['apricot', 'sky', 'sage', 'rose'] as const;

export function ReadyPlanCard({
  plan,
  position,
}: {
  plan: Localized<ReadyPlan>;
  position: number;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const wording = useWording();
  const addPlan = useAddReadyPlan();
  const days = previewPlan(plan, useGuide());
  const label = t('planner.addToPlan');
  return (
    <LargeCard
      title={plan.names}
      status={dotted(t('planner.days', { count: plan.days }), wording.stops(days))}
      lines={wording.totals(days)}
      pastel={PASTELS[position % PASTELS.length] ?? 'peach'}
      picture={plan.picture}
      onPress={() => navigation.navigate('ReadyPlan', { id: plan.id })}
      action={
        <Button
          kind="primary"
          icon="plus"
          label={label}
          aria-label={`${label}: ${plan.names}`}
          onPress={() => addPlan(plan)}
        />
      }
    />
  );
}
