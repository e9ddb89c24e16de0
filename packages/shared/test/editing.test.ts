import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { toSlug } from '../src/rules/editing/entryTitle';
import { fieldChanges } from '../src/rules/editing/fieldChanges';
import { mergeEdits } from '../src/rules/editing/mergeEdits';
import { findOutdated } from '../src/rules/editing/outdatedTranslations';
import { slugSchema } from '../src/schemas/basics';

const SEEDED = { seed: 6 };
const fields = fc.dictionary(fc.constantFrom('a', 'b', 'c'), fc.nat(2), { noNullPrototype: true });
const entries = fc.record(
  { names: fields, notes: fc.array(fc.nat(2), { maxLength: 3 }) },
  { noNullPrototype: true },
);

describe('merging two edits', () => {
  test('none of ours is lost, and theirs is lost only where a clash is reported', () => {
    fc.assert(
      fc.property(fields, fields, fields, (base, ours, theirs) => {
        const { merged, clashes } = mergeEdits(base, ours, theirs);
        for (const key of ['a', 'b', 'c']) {
          if (ours[key] !== base[key]) expect(merged[key]).toBe(ours[key]);
          const isTheirsLost = theirs[key] !== base[key] && merged[key] !== theirs[key];
          expect(clashes.flat().includes(key)).toBe(isTheirsLost);
        }
      }),
      SEEDED,
    );
  });

  test("one editor's verification never covers another's times", () => {
    const base = { hours: { status: 'unverified', periods: ['08:00'] } };
    const ours = { hours: { status: 'verified', periods: ['08:00'] } };
    const theirs = { hours: { status: 'unverified', periods: ['09:00'] } };
    expect(mergeEdits(base, ours, theirs)).toEqual({ merged: ours, clashes: [['hours']] });
  });
});

describe('listing changes', () => {
  test('there are changes exactly when two entries differ', () => {
    const sorted = (entry: object) => JSON.stringify(entry, ['names', 'notes', 'a', 'b', 'c']);
    fc.assert(
      fc.property(entries, entries, (before, after) => {
        expect(fieldChanges(before, structuredClone(before))).toEqual([]);
        expect(fieldChanges(before, after).length > 0).toBe(sorted(before) !== sorted(after));
      }),
      SEEDED,
    );
  });

  test('removing the first note is one change, not one for every note after it', () => {
    expect(fieldChanges({ notes: ['a', 'b', 'c'] }, { notes: ['b', 'c'] })).toEqual([
      { path: ['notes', 0], before: 'a', after: null },
    ]);
  });
});

describe('outdated translations', () => {
  const [steps, shade] = [
    { en: 'Steep steps.', de: 'Steile Stufen.' },
    { en: 'No shade.', de: 'Kein Schatten.' },
  ];
  const reworded = { ...steps, en: 'A ladder.' };
  const mark = { language: 'de' as const, translation: steps.de, writtenFor: steps.en };
  const saved = { entry: [reworded, shade], outdated: [mark] };

  test('new English marks only its own translations', () => {
    expect(findOutdated({ entry: [steps, shade], outdated: [] }, [reworded, shade])).toEqual([mark]);
  });

  test('the mark follows a note that is moved or reworded again', () => {
    expect(findOutdated(saved, [shade, { ...steps, en: 'A rope.' }])).toEqual([mark]);
  });

  test('a new translation, the old English or a confirmation clears it', () => {
    expect(findOutdated(saved, [{ ...reworded, de: 'Eine Leiter.' }])).toEqual([]);
    expect(findOutdated(saved, [steps])).toEqual([]);
    expect(findOutdated(saved, [reworded], [mark])).toEqual([]);
  });
});

test('an id made from any name is empty or valid', () => {
  expect(toSlug('Paşabağ’ın Üç Güzelleri!')).toBe('pasabagin-uc-guzelleri');
  fc.assert(
    fc.property(fc.string({ maxLength: 300, size: 'max' }), (name) => {
      expect(slugSchema.safeParse(toSlug(name) || 'empty').success).toBe(true);
    }),
    SEEDED,
  );
});
