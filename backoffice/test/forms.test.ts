import { entrySchemaOf, type FieldPath } from '@periyol/shared/schemas/editing';
import { COLLECTION_NAMES } from '@periyol/shared/schemas/guide';
import { expect, test } from 'vitest';
import { blankValue, fieldKind, type Schema } from '../lib/field-kinds';
import { pathLabel } from '../lib/field-wording';
import { layOutForm } from '../lib/form-sections';
import { readTypedNumber } from '../lib/typed-number';

function visitControls(schema: Schema, path: FieldPath): void {
  const field = fieldKind(schema, path);
  if (field.kind === 'list') visitControls(field.item, [...path, 0]);
  if (field.kind !== 'group') return;
  for (const [key, child] of Object.entries(field.shape)) visitControls(child, [...path, key]);
}

test.each([...COLLECTION_NAMES, 'offers' as const])(
  'every field of %s has a control and one place in its form',
  (collection) => {
    const schema = entrySchemaOf(collection);
    const { sections, side } = layOutForm(schema.shape, true);
    const placed = [side, ...sections.map(({ shape }) => shape)].flatMap((shape) => Object.keys(shape));
    expect(placed.sort()).toEqual(Object.keys(schema.shape).sort());
    expect(() => visitControls(schema, [])).not.toThrow();
  },
);

test('a new place starts with no fact filled in', () => {
  expect(blankValue(fieldKind(entrySchemaOf('places'), []), [], '2027-05-10')).toMatchObject({
    lat: null,
    position: '',
    hours: { status: 'unknown', periods: [] },
    fee: null,
    museumPass: 'unknown',
  });
});

test.each([
  ['38,643', false, 38.643],
  ['38.643', false, 38.643],
  ['1.250', true, 1250],
  ['1.250,50', true, 1250.5],
  ['0', true, 0],
  ['', false, null],
  ['9x', false, null],
])('%j typed into a field (money: %s) is %s', (text, isMoney, value) => {
  expect(readTypedNumber(text, isMoney)).toBe(value);
});

test('a changed field is named as its form names it', () => {
  expect(pathLabel(['hours', 'periods', 0, 'lastEntry'])).toBe('Hours › Period 1 › Last entry');
  expect(pathLabel(['accessNotes', 1, 'id'])).toBe('Access note 2 › Indonesian');
});
