import { pictureSchema, textSchema } from '@periyol/shared/schemas/basics';
import type { EditableCollection, FieldPath } from '@periyol/shared/schemas/editing';
import { trailLineSchema } from '@periyol/shared/schemas/trail';
import * as z from 'zod/mini';

export type Schema = z.core.$ZodType;
export type Shape = Record<string, Schema>;

type Control =
  | { kind: 'text' | 'picture' | 'line' | 'number' | 'boolean' | 'month-day' }
  | { kind: 'input'; type: 'text' | 'url' | 'date' | 'time' }
  | { kind: 'choice' | 'choices'; options: string[] }
  | { kind: 'reference'; collections: EditableCollection[] }
  | { kind: 'list'; item: Schema }
  | { kind: 'group'; shape: Shape };

export type FieldKind = Control & { optional: boolean };

const REFERENCES: Record<string, EditableCollection[] | undefined> = {
  regionId: ['regions'],
  fromRegionId: ['regions'],
  toRegionId: ['regions'],
  viaRegionIds: ['regions'],
  partOf: ['places'],
  sharesTicketWith: ['places'],
  viaPlaceIds: ['places'],
  placeId: ['places', 'regions'],
};

function optionsOf(schema: Schema): string[] | undefined {
  return schema instanceof z.ZodMiniEnum ? Object.values(schema.def.entries).map(String) : undefined;
}

function controlFor(schema: Schema, path: FieldPath): Control {
  if (schema === textSchema) return { kind: 'text' };
  if (schema === pictureSchema) return { kind: 'picture' };
  if (schema === trailLineSchema) return { kind: 'line' };
  if (schema instanceof z.ZodMiniObject) return { kind: 'group', shape: schema.shape };
  if (schema instanceof z.ZodMiniArray) {
    const item = schema.def.element;
    const options = optionsOf(item);
    return options ? { kind: 'choices', options } : { kind: 'list', item };
  }
  const options = optionsOf(schema);
  const collections = REFERENCES[path.findLast((key) => typeof key === 'string') ?? ''];
  if (options) return { kind: 'choice', options };
  if (collections) return { kind: 'reference', collections };
  if (schema instanceof z.ZodMiniNumber) return { kind: 'number' };
  if (schema instanceof z.ZodMiniBoolean) return { kind: 'boolean' };
  if (path.at(-2) === 'dates') return { kind: 'month-day' };
  if (schema instanceof z.iso.ZodMiniISODate) return { kind: 'input', type: 'date' };
  if (schema instanceof z.iso.ZodMiniISOTime) return { kind: 'input', type: 'time' };
  if (schema instanceof z.ZodMiniURL) return { kind: 'input', type: 'url' };
  if (schema instanceof z.ZodMiniString) return { kind: 'input', type: 'text' };
  throw new TypeError(`The form has no control for the schema of "${path.join('.')}".`);
}

/** Which control edits a schema. A field added to the guide's schemas appears in its form through this. */
export function fieldKind(schema: Schema, path: FieldPath): FieldKind {
  return schema instanceof z.ZodMiniNullable
    ? { ...controlFor(schema.def.innerType, path), optional: true }
    : { ...controlFor(schema, path), optional: false };
}

/** What a new field holds. Nothing is chosen for the editor, except "unknown" where that is a choice. */
export function blankValue(field: FieldKind, path: FieldPath, today: string): unknown {
  const child = (schema: Schema, key: string | number): unknown =>
    blankValue(fieldKind(schema, [...path, key]), [...path, key], today);
  if (field.optional) return null;
  switch (field.kind) {
    case 'group':
      return Object.fromEntries(
        Object.entries(field.shape).map(([key, schema]) => [key, child(schema, key)]),
      );
    case 'list':
      return path.at(-1) === 'sourceUrls' ? [child(field.item, 0)] : [];
    case 'choices':
      return [];
    case 'text':
      return { en: '' };
    case 'boolean':
      return false;
    case 'choice':
      return field.options.includes('unknown') ? 'unknown' : '';
    case 'input':
      return field.type === 'date' ? today : '';
    default:
      return null;
  }
}
