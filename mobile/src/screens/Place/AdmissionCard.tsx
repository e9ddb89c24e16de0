import { useNavigation } from '@react-navigation/native';
import type { Localized } from '@periyol/shared/rules/guide/localize';
import type { Place } from '@periyol/shared/schemas/place';
import type { ReactNode } from 'react';
import { FeeDetails } from '../../components/entry/FeeDetails';
import { Fact } from '../../components/Fact';
import { ListRow } from '../../components/ListRow';
import { useGuide } from '../../guide/useGuide';
import { useTranslation } from '../../i18n/useTranslation';

export function AdmissionCard({ place }: { place: Localized<Place> }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [pass] = useGuide().passes;
  const coverage = place.museumPass === 'unknown' && place.passReported ? 'reported' : place.museumPass;
  const passFact = (
    <Fact
      icon="card-account-details-outline"
      label={t('guide.pass.title')}
      value={t(`guide.pass.${coverage}`)}
    />
  );
  return (
    <FeeDetails title={t('guide.fee.title')} fee={place.fee} fact={passFact}>
      {pass && !place.openGround && (
        <ListRow
          title={pass.names}
          caption={place.passNote ?? t('guide.pass.about')}
          onPress={() => navigation.navigate('MuseumPass', { id: pass.id })}
        />
      )}
    </FeeDetails>
  );
}
