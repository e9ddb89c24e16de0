import { formatMoney } from '@periyol/shared/rules/money';
import { routeFees } from '@periyol/shared/rules/planner/routeFees';
import type { Route } from '@periyol/shared/schemas/route';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { useGuide } from '../../guide/useGuide';
import { useSheet } from '../../hooks/useSheet';
import { dotted } from '../../i18n/dotted';
import { useFormat } from '../../i18n/useFormat';
import { useLanguage } from '../../i18n/useLanguage';
import { useTranslation } from '../../i18n/useTranslation';
import { useWording } from '../../planner/useWording';
import { PassAdvice } from './PassAdvice';
import { useStyles } from './styles';

export function EntryFees({ route }: { route: Route }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const language = useLanguage();
  const format = useFormat();
  const wording = useWording();
  const sheet = useSheet();
  const { tickets, totals, unknownCount, isVerified, passVerdict } = routeFees(route, useGuide());
  if (tickets.length === 0) return null;

  const price = ({ amount, currency }: (typeof totals)[number]): string =>
    amount > 0 ? formatMoney(amount, currency, language) : t('guide.fee.free');
  const total = totals.map(price).join(' + ') || t(unknownCount > 0 ? 'common.notKnown' : 'guide.fee.free');
  const unknown = unknownCount > 0 && totals.length > 0 && t('planner.fees.unknown', { count: unknownCount });

  return (
    <>
      <ListRow
        icon="ticket-outline"
        title={t('planner.fees.title')}
        caption={dotted(total, !isVerified && t('guide.unverified'), unknown)}
        onPress={() => sheet.show()}
      />
      <Sheet {...sheet.control} title={t('planner.fees.title')} subtitle={t('planner.fees.scope')}>
        <Card
          title={t('planner.fees.known')}
          aside={!isVerified && <Tag icon="alert-outline" label={t('guide.unverified')} />}
        >
          <Text variant="figure" color="accent">
            {total}
          </Text>
          {unknown && <Text color="secondary">{unknown}</Text>}
        </Card>
        {passVerdict && (
          <PassAdvice
            verdict={passVerdict}
            onAbout={() =>
              sheet.closeThen(() => navigation.navigate('MuseumPass', { id: passVerdict.pass.id }))
            }
          />
        )}
        <Card>
          {tickets.map(({ dayIndex, place: { id, names, fee } }) => (
            <View key={`${dayIndex} ${id}`} accessible style={styles.timetableRow}>
              <View style={styles.fill}>
                <Text>{names}</Text>
                <Text variant="small" color="secondary">
                  {dotted(
                    wording.day(dayIndex),
                    fee && t('planner.source', { date: format.sourceDate(fee.sourceDate) }),
                  )}
                </Text>
              </View>
              <Text variant="label" color={fee ? 'text' : 'secondary'}>
                {fee ? price(fee) : t('common.notKnown')}
              </Text>
            </View>
          ))}
        </Card>
      </Sheet>
    </>
  );
}
