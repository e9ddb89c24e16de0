import { foldForSearch } from '@periyol/shared/rules/foldForSearch';
import type { EditableCollection } from '@periyol/shared/schemas/editing';
import { Search } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { COLLECTIONS } from '@/lib/collections';
import { useEntries } from '@/lib/queries';
import { TASK_KINDS } from '@/lib/tasks';
import { Loaded } from '../kit/loaded';
import { Empty } from '../kit/page-parts';
import { Pill } from '../kit/pill';
import { EntryRow, EntryRows } from './entry-row';

const UNPUBLISHED = { new: 'Not published yet', changed: 'Unpublished changes' };

export function EntryList({ collection }: { collection: EditableCollection }): ReactNode {
  const [search, setSearch] = useState('');
  const { title, one, icon } = COLLECTIONS[collection];
  const searchLabel = `Search ${title.toLowerCase()}`;
  const wanted = foldForSearch(search);

  return (
    <div className="panel space-y-2 px-5 pt-5 pb-2">
      <div className="relative">
        <Search size={18} className="absolute start-3.5 top-3.5 text-quiet" />
        <input
          type="search"
          aria-label={searchLabel}
          placeholder={searchLabel}
          value={search}
          onChange={({ target }) => setSearch(target.value)}
          className="control ps-10 placeholder:text-quiet"
        />
      </div>
      <Loaded query={useEntries(collection)}>
        {(entries) => {
          const found = entries.filter((entry) =>
            foldForSearch(`${entry.title} ${entry.caption} ${entry.id}`).includes(wanted),
          );
          if (entries.length === 0)
            return <Empty icon={icon} title="Nothing here yet" caption={`Start with "New ${one}".`} />;
          if (found.length === 0)
            return (
              <Empty icon={Search} title="Nothing found" caption="Try fewer letters, or the Turkish name." />
            );
          return (
            <EntryRows entries={found}>
              {(entry) => (
                <EntryRow entry={entry} caption={entry.caption}>
                  {entry.state !== 'published' && <Pill tone="info" label={UNPUBLISHED[entry.state]} />}
                  {entry.tasks.map(({ kind }) => (
                    <Pill
                      key={kind}
                      tone={kind === 'untranslated' ? 'plain' : 'warn'}
                      label={TASK_KINDS[kind].title}
                    />
                  ))}
                </EntryRow>
              )}
            </EntryRows>
          );
        }}
      </Loaded>
    </div>
  );
}
