import { toAsciiDigits } from '@periyol/shared/rules/digits';
import type { Language } from '@periyol/shared/rules/languages';
import { memoize } from '@periyol/shared/rules/memoize';
import { MINUTE_MS, type PlainDate } from '@periyol/shared/rules/plainDate';
import type { TFunction } from 'i18next';
import { useMemo } from 'react';
import { useLanguage } from './useLanguage';
import { useTranslation } from './useTranslation';

const DATE_STYLES = {
  short: { day: 'numeric', month: 'short' },
  weekday: { weekday: 'short', day: 'numeric', month: 'short' },
  long: { weekday: 'long', day: 'numeric', month: 'long' },
  full: { day: 'numeric', month: 'short', year: 'numeric' },
  month: { month: 'long', year: 'numeric' },
  dayName: { weekday: 'short' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

// Arabic keeps Western digits and the Gregorian calendar, to match Turkish signs, tickets and menus.
const LOCALES: Partial<Record<Language, string>> = { en: 'en-GB', ar: 'ar-u-ca-gregory-nu-latn' };

export interface Format {
  /** The tag to give to Intl. */
  locale: string;
  number: (value: number, maxDecimals?: number) => string;
  date: (date: PlainDate, style?: keyof typeof DATE_STYLES) => string;
  /** A year, a month or a day, as precise as a source gave it. */
  sourceDate: (date: string | null) => string;
  duration: (minutes: number) => string;
  durationRange: (minutes: { low: number; high: number }) => string;
  distance: (km: number) => string;
  age: (then: Date, now: Date) => string;
  list: (items: string[]) => string;
}

const numberFormat = memoize(
  (locale: string, maximumFractionDigits: number) => new Intl.NumberFormat(locale, { maximumFractionDigits }),
);

// A plain date parses as midnight UTC, so reading it in UTC gives the same day in every zone.
const dateFormat = memoize(
  (locale: string, style: keyof typeof DATE_STYLES) =>
    new Intl.DateTimeFormat(locale, { ...DATE_STYLES[style], timeZone: 'UTC' }),
);

export function createFormat(language: Language, t: TFunction): Format {
  const locale = LOCALES[language] ?? language;
  const format: Format = {
    locale,
    // Hermes on iOS cannot be told which digits to use.
    number: (value, maxDecimals = 0) => toAsciiDigits(numberFormat(locale, maxDecimals).format(value)),
    date: (date, style = 'short') => toAsciiDigits(dateFormat(locale, style).format(new Date(date))),
    sourceDate(date) {
      if (date === null) return t('common.undated');
      if (date.length === 'YYYY'.length) return date;
      return date.length === 'YYYY-MM'.length
        ? format.date(`${date}-01`, 'month')
        : format.date(date, 'full');
    },
    duration(total) {
      const [hours, minutes] = [Math.floor(Math.round(total) / 60), Math.round(total) % 60];
      if (hours === 0) return t('common.minutes', { minutes });
      return minutes === 0 ? t('common.hours', { hours }) : t('common.hoursMinutes', { hours, minutes });
    },
    durationRange({ low, high }) {
      if (low === high) return format.duration(low);
      const inHalfHours = low >= 60 && low % 30 === 0 && high % 30 === 0;
      return inHalfHours
        ? t('common.hours', { hours: `${format.number(low / 60, 1)}–${format.number(high / 60, 1)}` })
        : t('common.minutes', { minutes: `${low}–${high}` });
    },
    distance(km) {
      const metres = Math.round(km * 100) * 10;
      return metres < 1000
        ? t('common.metres', { metres })
        : t('common.kilometres', { km: format.number(km, km < 100 ? 1 : 0) });
    },
    age(then, now) {
      const minutes = Math.floor((now.getTime() - then.getTime()) / MINUTE_MS);
      if (minutes < 1) return t('common.justNow');
      if (minutes < 120) return t('common.minutesAgo', { count: minutes });
      const hours = Math.floor(minutes / 60);
      return hours < 48
        ? t('common.hoursAgo', { count: hours })
        : t('common.daysAgo', { count: Math.floor(hours / 24) });
    },
    list: (items) => items.join(t('common.listSeparator')),
  };
  return format;
}

export function useFormat(): Format {
  const language = useLanguage();
  const { t } = useTranslation();
  return useMemo(() => createFormat(language, t), [language, t]);
}
