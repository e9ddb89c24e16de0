import { dequal } from 'dequal';
import type { FieldPath } from '../../schemas/editing';
import { isRecord, keysOfAll } from './fieldChanges';

/** Parts that are only true together: one side's "verified" must never vouch for the other's times. */
const INDIVISIBLE = new Set<unknown>(['hours', 'fee', 'price', 'closure', 'picture', 'line', 'minutes']);

/** Applies both sides' changes to `base`. Where both changed one field, ours stays and its path is reported. */
export function mergeEdits<T>(base: T, ours: T, theirs: T): { merged: T; clashes: FieldPath[] } {
  const clashes: FieldPath[] = [];

  const merge = (original: unknown, own: unknown, other: unknown, path: FieldPath): unknown => {
    if (dequal(own, original)) return other;
    if (dequal(other, original) || dequal(own, other)) return own;
    if (isRecord(original) && isRecord(own) && isRecord(other) && !INDIVISIBLE.has(path.at(-1))) {
      return Object.fromEntries(
        keysOfAll(own, other)
          .map((key) => [key, merge(original[key], own[key], other[key], [...path, key])] as const)
          .filter(([, value]) => value !== undefined),
      );
    }
    clashes.push(path);
    return own;
  };
  return { merged: merge(base, ours, theirs, []) as T, clashes };
}
