import { formatMoney } from '@periyol/shared/rules/money';
import type { PassVerdict } from '@periyol/shared/rules/planner/routeFees';
import type { ReactNode } from 'react';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { dotted } from '../../i18n/dotted';
import { useLanguage } from '../../i18n/useLanguage';
import { useTranslation } from '../../i18n/useTranslation';

export function PassAdvice({ verdict, onAbout }: { verdict: PassVerdict; onAbout: () => void }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { pass, price, covered, firstDayIndex, saving, restsOnReports, mayBeWorthMore, isVerified } = verdict;
  const money = (amount: number): string => formatMoney(amount, price.currency, language);
  return (
    <Card
      title={t('guide.pass.title')}
      aside={!isVerified && <Tag icon="alert-outline" label={t('guide.unverified')} />}
    >
      <Text variant="label" color={saving > 0 ? 'success' : 'text'}>
        {saving > 0 ? t('planner.fees.passSaves', { amount: money(saving) }) : t('planner.fees.passLoses')}
      </Text>
      {saving <= 0 && mayBeWorthMore && <Text>{t('planner.fees.passMayWin')}</Text>}
      <Text color="secondary">
        {t('planner.fees.passCovers', { number: firstDayIndex + 1, amount: money(covered) })}
      </Text>
      {restsOnReports && <Text color="secondary">{t('planner.fees.passReported')}</Text>}
      <ListRow
        icon="card-account-details-outline"
        title={pass.names}
        caption={dotted(money(price.amount), t('planner.days', { count: pass.validityDays }))}
        onPress={onAbout}
      />
    </Card>
  );
}
