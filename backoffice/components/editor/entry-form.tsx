import { entryTitle, toSlug } from '@periyol/shared/rules/editing/entryTitle';
import { entrySchemaOf, type Draft, type EditableCollection } from '@periyol/shared/schemas/editing';
import { ArrowLeft } from 'lucide-react';
import Link from 'next/link';
import { useEffect, useRef, type ReactNode } from 'react';
import { COLLECTIONS, listHref } from '@/lib/collections';
import { layOutForm } from '@/lib/form-sections';
import { formatMoment } from '@/lib/wording';
import { EntryFormContext, type DrawFields } from '../form/field-props';
import { SchemaFields } from '../form/schema-fields';
import { buttonClass } from '../kit/button';
import { Card, PageHeading } from '../kit/page-parts';
import { ConflictNotice } from './conflict-notice';
import { EntryActions } from './entry-actions';
import { LanguageChoice } from './language-choice';
import { SaveBar } from './save-bar';
import { useEntryEditor } from './use-entry-editor';

function showFirstFault(form: HTMLFormElement | null): void {
  const fault = form?.querySelector('[data-fault]');
  fault?.parentElement?.querySelector<HTMLElement>('input, select, textarea, button')?.focus();
  fault?.scrollIntoView({ block: 'center' });
}

export function EntryForm({
  collection,
  opened,
}: {
  collection: EditableCollection;
  opened?: Draft;
}): ReactNode {
  const editor = useEntryEditor(collection, opened);
  const { entry, base, conflict, submitCount } = editor;
  const { title, one } = COLLECTIONS[collection];
  const { sections, side } = layOutForm(entrySchemaOf(collection).shape, !base);
  const drawFields: DrawFields = (shape) => (
    <SchemaFields shape={shape} path={[]} value={entry} onChange={editor.change} />
  );

  const form = useRef<HTMLFormElement>(null);
  useEffect(() => showFirstFault(form.current), [submitCount]);
  // The browser looked for the address's section before the entry had loaded.
  useEffect(() => {
    document.getElementById(window.location.hash.slice(1))?.scrollIntoView();
  }, []);

  return (
    <EntryFormContext value={editor}>
      <div className="-mt-4">
        <Link href={listHref(collection)} className={`${buttonClass('quiet')} -ms-3`}>
          <ArrowLeft size={18} /> {title}
        </Link>
        <PageHeading
          title={base ? entryTitle(base.entry) : `New ${one}`}
          caption={base && `Last saved by ${base.editedBy}, ${formatMoment(base.editedAt)}`}
        >
          {base && <EntryActions collection={collection} entry={base.entry} remove={editor.remove} />}
        </PageHeading>
      </div>
      {conflict && <ConflictNotice key={base?.revision} {...conflict} />}
      <form
        ref={form}
        noValidate
        onSubmit={(event) => {
          event.preventDefault();
          void editor.submit();
        }}
        className="with-side-column"
      >
        <div className="space-y-5">
          {sections.map((section) => (
            <Card key={section.title} id={toSlug(section.title)} title={section.title}>
              {drawFields(section.shape)}
            </Card>
          ))}
        </div>
        <div className="space-y-5 rounded-2xl lg:sticky lg:top-20 lg:max-h-[calc(100dvh-10.5rem)] lg:overflow-y-auto">
          <div className="panel space-y-3 p-5">
            <LanguageChoice entry={entry} outdated={editor.outdated} />
            {sections.length > 3 && (
              <nav aria-label="Sections" className="-mx-2 -mb-2 flex flex-wrap">
                {sections.map((section) => (
                  <a
                    key={section.title}
                    href={`#${toSlug(section.title)}`}
                    className={`${buttonClass('quiet')} px-2! text-[13px]`}
                  >
                    {section.title}
                  </a>
                ))}
              </nav>
            )}
          </div>
          {Object.keys(side).length > 0 && <Card title="Verification">{drawFields(side)}</Card>}
        </div>
        <SaveBar collection={collection} editor={editor} />
      </form>
    </EntryFormContext>
  );
}
