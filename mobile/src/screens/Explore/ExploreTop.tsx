import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { Hero } from '../../components/Hero';
import { Tap } from '../../components/Tap';
import { useTranslation } from '../../i18n/useTranslation';
import { AfterFirstScreen } from '../../loading/AfterFirstScreen';
import { laterPart } from '../../loading/laterPart';
import { useListing } from '../../guide/useGuide';
import { DAWN_BALLOONS } from '../../components/Cover';

const TodayCard = laterPart('TodayCard');

/** Today's card during a trip, then the featured plan. */
export const ExploreTop = memo(function ExploreTop(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const plan = useListing().find(({ collection }) => collection === 'plans');
  return (
    <>
      <AfterFirstScreen>
        <TodayCard />
      </AfterFirstScreen>
      {plan && (
        <Tap depth={-0.015} onPress={() => navigation.navigate('ReadyPlan', { id: plan.id })}>
          <Hero
            picture={DAWN_BALLOONS}
            eyebrow={t('explore.startHere')}
            title={plan.name}
            caption={plan.caption}
          />
        </Tap>
      )}
    </>
  );
});
