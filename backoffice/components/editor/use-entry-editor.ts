import { zodResolver } from '@hookform/resolvers/zod';
import { ApiError } from '@periyol/shared/client/apiError';
import { wordForEditor } from '@periyol/shared/rules/editing/editorWording';
import { entryTitle, toSlug } from '@periyol/shared/rules/editing/entryTitle';
import { fieldChanges } from '@periyol/shared/rules/editing/fieldChanges';
import { mergeEdits } from '@periyol/shared/rules/editing/mergeEdits';
import { findOutdated } from '@periyol/shared/rules/editing/outdatedTranslations';
import {
  entrySchemaOf,
  type Draft,
  type EditableCollection,
  type Entry,
  type FieldChange,
  type FieldPath,
  type Translation,
} from '@periyol/shared/schemas/editing';
import { useMutation } from '@tanstack/react-query';
import { useRouter } from 'next/navigation';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { editHref, listHref } from '@/lib/collections';
import { blankValue, fieldKind } from '@/lib/field-kinds';
import { officeApi } from '@/lib/office-api';
import { useToday } from '@/stores/session';
import { useUnsavedWork } from '@/stores/unsaved-work';
import type { EntryFormState } from '../form/field-props';
import { useKeptWhenLeft } from './use-kept-when-left';

export interface Conflict {
  editedBy: string;
  theirChanges: FieldChange[];
  clashes: FieldPath[];
}

export interface EntryEditor extends EntryFormState {
  entry: Entry;
  /** The saved draft that the form started from. A new entry has none. */
  base: Draft | undefined;
  conflict: Conflict | undefined;
  isChanged: boolean;
  isSaving: boolean;
  saveError: Error | null;
  submitCount: number;
  change: (entry: unknown) => void;
  submit: () => Promise<void>;
  remove: () => Promise<void>;
}

function withId(entry: Entry): Entry {
  return entry.id ? entry : { ...entry, id: toSlug(entryTitle({ ...entry, id: '' })) };
}

export function useEntryEditor(collection: EditableCollection, opened: Draft | undefined): EntryEditor {
  const router = useRouter();
  const schema = entrySchemaOf(collection);
  const blank = blankValue(fieldKind(schema, []), [], useToday()) as Entry;
  const href = editHref({ collection, id: opened?.entry.id });
  const [start] = useState(
    () => useUnsavedWork.getState()[href] ?? { base: opened, entry: opened?.entry ?? blank },
  );
  const [base, setBase] = useState(start.base);
  const [stillRight, setStillRight] = useState<Translation[]>([]);
  const [conflict, setConflict] = useState<Conflict>();

  const { control, formState, handleSubmit, reset, setValue, trigger } = useForm<Record<string, unknown>>({
    defaultValues: start.entry as object,
    resolver: (values, ...rest) =>
      zodResolver(schema, { error: wordForEditor })(withId(values as Entry), ...rest),
  });
  const entry = useWatch({ control }) as Entry;
  const isChanged = stillRight.length > 0 || fieldChanges(base?.entry ?? blank, entry).length > 0;
  useKeptWhenLeft(href, isChanged ? { base, entry } : undefined);

  function rebase(onto: Draft, from: Entry): FieldPath[] {
    const { merged, clashes } = mergeEdits(from, entry, onto.entry);
    setBase(onto);
    reset(merged);
    return clashes;
  }

  const save = useMutation({
    mutationFn: async (sent: Entry) => {
      try {
        const saved = await officeApi.save(collection, {
          entry: withId(sent),
          revision: base?.revision ?? null,
          stillRight,
        });
        return { saved };
      } catch (error) {
        if (!(error instanceof ApiError && error.code === 'conflict')) throw error;
        return { theirs: await officeApi.draft({ collection, id: sent.id }) };
      }
    },
    onSuccess: ({ saved, theirs }, sent) => {
      if (theirs) {
        const original = base?.entry ?? blank;
        const clashes = rebase(theirs, original);
        return setConflict({
          editedBy: theirs.editedBy,
          theirChanges: fieldChanges(original, theirs.entry),
          clashes,
        });
      }
      // Keeps whatever was typed while the save was on its way.
      rebase(saved, sent);
      setConflict(undefined);
      setStillRight([]);
      if (!opened) router.replace(editHref({ collection, id: saved.entry.id }));
    },
  });

  return {
    entry,
    base,
    conflict,
    isChanged,
    isSaving: save.isPending,
    saveError: save.error,
    submitCount: formState.submitCount,
    errors: formState.errors,
    outdated: findOutdated(base, entry, stillRight),
    markStillRight: (translation) => setStillRight([...stillRight, translation]),
    change: (next) => {
      for (const [key, value] of Object.entries(next as Entry))
        if (value !== entry[key]) setValue(key, value);
      if (formState.isSubmitted) void trigger();
    },
    submit: handleSubmit(() => save.mutate(entry)),
    remove: async () => {
      if (!base) return;
      await officeApi.remove({ collection, id: base.entry.id }, base.revision);
      reset(base.entry);
      setStillRight([]);
      router.replace(listHref(collection));
    },
  };
}
