import { useFormat } from './useFormat';
import { useTranslation } from './useTranslation';

/** Words a weather value with its unit, or as not known when the forecast lacks it. */
export function useMeasure(): (value: number | null, unit: 'kmh' | 'mm' | 'percent' | 'celsius') => string {
  const { t } = useTranslation();
  const format = useFormat();
  return (value, unit) => {
    if (value === null) return t('common.notKnown');
    // Adding zero turns the -0 that -0.4 rounds to into 0.
    if (unit === 'celsius') return `${format.number(Math.round(value) + 0)}°C`;
    return t(`weather.${unit}`, { value: format.number(value, unit === 'percent' ? 0 : 1) }).replaceAll(
      ' ',
      '\u00a0',
    );
  };
}
