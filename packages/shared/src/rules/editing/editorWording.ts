import type * as z from 'zod/mini';

const REQUIRED = 'Fill this in.';

const FORMAT_ADVICE: Record<string, string | undefined> = {
  date: 'Choose a date.',
  time: 'Enter a time, such as 08:30.',
  url: 'Enter a full address that starts with https://',
};

const PATTERN_ADVICE: Record<PropertyKey, string | undefined> = {
  id: 'Use small letters, digits and hyphens, such as rose-valley.',
  sourceDate: 'Write a year, a month or a day: 2026, 2026-04 or 2026-04-15.',
};

/** A zod error map that words each fault for someone who is no programmer. */
export function wordForEditor(issue: z.core.$ZodRawIssue): string {
  switch (issue.code) {
    case 'too_small':
      if (issue.origin === 'string') return REQUIRED;
      if (issue.origin === 'array') return `Add at least ${issue.minimum === 1 ? 'one' : issue.minimum}.`;
      return issue.inclusive ? `Enter ${issue.minimum} or more.` : `Enter more than ${issue.minimum}.`;
    case 'too_big':
      if (issue.origin === 'string') return `Use at most ${issue.maximum} characters.`;
      return issue.origin === 'array' ? `Keep at most ${issue.maximum}.` : `Enter ${issue.maximum} or less.`;
    case 'invalid_format':
      return FORMAT_ADVICE[issue.format] ?? PATTERN_ADVICE[issue.path?.at(-1) ?? ''] ?? 'Choose one.';
    case 'invalid_type':
      if (issue.expected === 'int') return 'Enter a whole number.';
      return issue.expected === 'number' ? 'Enter a number.' : REQUIRED;
    case 'unrecognized_keys':
      return `There is no field "${issue.keys.join('", "')}".`;
    default:
      return 'Choose one.';
  }
}
