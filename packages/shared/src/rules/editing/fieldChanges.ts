import { dequal } from 'dequal';
import type { FieldChange, FieldPath } from '../../schemas/editing';

export function isRecord(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

export function keysOfAll(...records: object[]): string[] {
  return [...new Set(records.flatMap((record) => Object.keys(record)))];
}

/** The smallest fields that differ. A picture and a trail's line each count as one field. */
export function fieldChanges(before: unknown, after: unknown, path: FieldPath = []): FieldChange[] {
  if (dequal(before, after)) return [];
  const whole = [{ path, before: before ?? null, after: after ?? null }];
  if (path.at(-1) === 'picture' || path.at(-1) === 'line') return whole;

  if (isRecord(before) && isRecord(after)) {
    return keysOfAll(after, before).flatMap((key) => fieldChanges(before[key], after[key], [...path, key]));
  }
  if (!Array.isArray(before) || !Array.isArray(after)) return whole;

  const [removed, added] = [onlyIn(before, after), onlyIn(after, before)];
  if (removed.length + added.length === 0) return whole;
  if (removed.length === added.length) {
    return added.flatMap(([index, item], turn) => fieldChanges(removed[turn]?.[1], item, [...path, index]));
  }
  return [
    ...removed.map(([index, item]) => ({ path: [...path, index], before: item, after: null })),
    ...added.map(([index, item]) => ({ path: [...path, index], before: null, after: item })),
  ];
}

function onlyIn(items: unknown[], others: unknown[]): [number, unknown][] {
  return [...items.entries()].filter(([, item]) => !others.some((other) => dequal(item, other)));
}
