import type { FieldPath, OutdatedTranslation, Translation } from '@periyol/shared/schemas/editing';
import { createContext, use, type ReactNode } from 'react';
import { get, type FieldError, type FieldErrors } from 'react-hook-form';
import type { Shape } from '@/lib/field-kinds';
import type { Captions } from './labelled';

export interface Bound<T> {
  path: FieldPath;
  value: T;
  onChange: (value: unknown) => void;
}

export interface FieldProps<T> extends Bound<T> {
  captions: Captions;
}

/** Draws some of a value's own fields, so that a special control need not import the general one. */
export type DrawFields = (shape: Shape) => ReactNode;

export interface EntryFormState {
  errors: FieldErrors;
  outdated: OutdatedTranslation[];
  markStillRight: (translation: Translation) => void;
}

export const EntryFormContext = createContext<EntryFormState>({
  errors: {},
  outdated: [],
  markStillRight: () => undefined,
});

export function errorAt(errors: FieldErrors, path: FieldPath): string | undefined {
  const error = get<FieldErrors>(errors, path.join('.')) as FieldError | undefined;
  return error?.root?.message ?? error?.message;
}

export function useErrorAt(path: FieldPath): string | undefined {
  return errorAt(use(EntryFormContext).errors, path);
}
