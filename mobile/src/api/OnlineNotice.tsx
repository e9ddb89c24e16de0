import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Notice } from '../components/Notice';
import { useMoment } from '../i18n/useMoment';
import { useTranslation } from '../i18n/useTranslation';
import type { OnlineProblem } from './problems';

const REASONS = {
  offline: 'offline',
  unreachable: 'unreachable',
  bad_reply: 'badReply',
  timeout: 'timeout',
  rate_limited: 'busy',
  daily_limit: 'limit',
  address_limit: 'limit',
  service_limit: 'limit',
  not_configured: 'notOffered',
  no_data: 'noData',
} as const;

interface Props {
  problem: OnlineProblem | null;
  /** When the value that is still on screen was fetched. */
  fetchedAt?: Date | null;
  onRetry?: () => unknown;
  /** A feature's own words for a refusal. */
  reason?: string;
}

export function OnlineNotice({ problem, fetchedAt, onRetry, reason }: Props): ReactNode {
  const { t } = useTranslation();
  const moment = useMoment();
  if (!problem) return null;

  const { code } = problem;
  const isOffline = code === 'offline';
  const why =
    reason ?? t(`online.reason.${code in REASONS ? REASONS[code as keyof typeof REASONS] : 'failed'}`);
  return (
    <View role="status">
      <Notice
        icon={isOffline ? 'wifi-off' : 'cloud-alert-outline'}
        title={t('online.needsInternet')}
        detail={fetchedAt ? `${why} ${t('online.lastUpdated', { time: moment(fetchedAt) })}` : why}
        action={
          onRetry && !isOffline ? { label: t('common.tryAgain'), onPress: () => void onRetry() } : undefined
        }
      />
    </View>
  );
}
