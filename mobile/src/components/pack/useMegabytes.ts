import { useFormat } from '../../i18n/useFormat';
import { useTranslation } from '../../i18n/useTranslation';

/** Rounds up, so that a small update never reads as 0 MB. */
export function useMegabytes(): (bytes: number) => string {
  const { t } = useTranslation();
  const format = useFormat();
  return (bytes) => t('pack.megabytes', { amount: format.number(Math.ceil(bytes / 100_000) / 10, 1) });
}
