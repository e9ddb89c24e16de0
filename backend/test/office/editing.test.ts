import { DAY_MS } from '@periyol/shared/rules/plainDate';
import type { Draft, EditionSummary, GuideChanges, Task, Todo } from '@periyol/shared/schemas/editing';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { sampleOffers } from '../../../dev/seed/sampleOffers';
import { writeRows } from '../../src/services/editing/draftRows';
import { importContent } from '../../src/services/editing/importContent';
import { saveOffers } from '../../src/services/editing/offers';
import { currentGuide, editionGuide } from '../../src/services/editions';
import { recordRead } from '../../src/services/providerReads';
import { startTestBackend, type TestBackend } from '../support';
import { openDesk, refusalOf, type Desk } from './desk';

const MUSEUM = 'goreme-open-air-museum';
const CASTLE = 'uchisar-castle';

let backend: TestBackend;
let aylin: Desk;
let baran: Desk;

beforeEach(async () => {
  backend = await startTestBackend();
  await importContent(backend.context);
  [aylin, baran] = [await openDesk(backend, 'Aylin'), await openDesk(backend, 'Baran')];
});
afterEach(() => backend.close());

async function livePlace(id: string) {
  return (await currentGuide(backend.db))?.places.find((place) => place.id === id);
}

async function taskOf(id: string, kind: Task['kind']) {
  const { entries } = await aylin.get<Todo>('/todo');
  return entries.find((entry) => entry.id === id)?.tasks.find((task) => task.kind === kind)?.detail;
}

async function addCopyOfCastle(id: string) {
  const { entry } = await aylin.open(CASTLE);
  return aylin.send('POST', '/entries/places', { entry: { ...entry, id }, revision: null, stillRight: [] });
}

test('a draft reaches visitors only when published, and the history says who changed what', async () => {
  const { entry } = await aylin.open(CASTLE);
  await aylin.edit(CASTLE, () => ({ visitMinutes: 77 }));
  const change = {
    id: CASTLE,
    kind: 'changed',
    fields: [{ path: ['visitMinutes'], before: entry.visitMinutes, after: 77 }],
  };
  expect((await baran.review()).changes.entries).toMatchObject([{ ...change, editedBy: 'Aylin' }]);
  expect(await livePlace(CASTLE)).toEqual(entry);

  await baran.publish('A longer visit');
  expect(await livePlace(CASTLE)).toMatchObject({ visitMinutes: 77 });
  expect((await editionGuide(backend.db, 1))?.places).toContainEqual(entry);
  expect(await aylin.get<EditionSummary[]>('/editions')).toMatchObject([
    { number: 2, publishedBy: 'Baran', note: 'A longer visit' },
    { number: 1 },
  ]);
  expect((await aylin.get<GuideChanges>('/editions/2/changes')).entries).toMatchObject([change]);
  expect((await aylin.review()).changes).toEqual({ entries: [], reordered: [] });
});

test('of two editors who save the same revision at once, one is told about the other', async () => {
  const opened = await aylin.open(CASTLE);
  const replies = await Promise.all([
    aylin.save(opened, { visitMinutes: 11 }),
    baran.save(opened, { visitMinutes: 22 }),
  ]);
  const [won, lost] = replies.sort((one, other) => one.statusCode - other.statusCode);
  expect(refusalOf(lost)).toBe(`409 ${won.json<Draft>().editedBy} saved this entry while you had it open.`);
  expect(await aylin.open(CASTLE)).toEqual(won.json());
});

test('a change saved after the review is not published unseen', async () => {
  await aylin.edit(CASTLE, () => ({ visitMinutes: 77 }));
  const { fingerprint } = await aylin.review();
  await baran.edit(MUSEUM, () => ({ visitMinutes: 5 }));
  expect((await aylin.send('POST', '/editions', { fingerprint, note: 'Castle' })).statusCode).toBe(409);
  expect(await aylin.get('/editions')).toHaveLength(1);
});

test('an entry without sources, with swapped coordinates, a future check or a taken id is not saved', async () => {
  const opened = await aylin.open(CASTLE);
  const { lat, lon } = opened.entry;
  expect((await aylin.save(opened, { sourceUrls: [], verifiedAt: '' })).json()).toMatchObject({
    details: [
      { path: 'sourceUrls', message: 'Add at least one.' },
      { path: 'verifiedAt', message: 'Choose a date.' },
    ],
  });
  expect((await aylin.save(opened, { lat: lon, lon: lat })).body).toContain('swapped');
  expect(refusalOf(await aylin.save(opened, { verifiedAt: '2072-05-10' }))).toMatch(/^422 .*in the future/);
  expect(refusalOf(await addCopyOfCastle(MUSEUM))).toMatch(/^422 The id .* belongs to Göreme/);
  expect((await aylin.review()).changes.entries).toEqual([]);
});

test('an illustration that is not drawn is refused on saving, named in the review and never published', async () => {
  const opened = await aylin.open(CASTLE);
  const picture = { kind: 'illustration', id: 'places-atlantis' };
  expect((await aylin.send('GET', `/illustrations/${picture.id}`)).statusCode).toBe(404);
  expect((await aylin.save(opened, { picture })).json()).toMatchObject({ details: [{ path: 'picture' }] });

  // As after a release that dropped the drawing.
  await writeRows(
    backend.context,
    'places',
    [{ entry: { ...opened.entry, picture }, position: 0, outdated: [] }],
    'Aylin',
  );
  const { problems, fingerprint } = await aylin.review();
  expect(problems).toMatchObject([{ id: CASTLE, path: ['picture'] }]);
  expect((await aylin.send('POST', '/editions', { fingerprint, note: 'Redrawn' })).statusCode).toBe(422);
});

test('a broken reference is named in the review and stops the publishing', async () => {
  await aylin.edit(CASTLE, () => ({ regionId: 'atlantis' }));
  const { problems, fingerprint } = await aylin.review();
  expect(problems).toMatchObject([
    { id: CASTLE, path: ['regionId'], message: 'There is no region "atlantis".' },
  ]);
  expect((await aylin.send('POST', '/editions', { fingerprint, note: 'Moved' })).statusCode).toBe(422);
});

test('a place that a ready plan needs cannot be removed; removing another can be undone', async () => {
  const remove = async (id: string) =>
    aylin.send('DELETE', `/entries/places/${id}?revision=${(await aylin.open(id)).revision}`);
  expect(refusalOf(await remove(CASTLE))).toMatch(/^422 It is still needed by: .*first day/);

  await addCopyOfCastle('new-castle');
  await aylin.send('POST', '/entries/places/new-castle/move-first');
  await aylin.publish();
  expect((await currentGuide(backend.db))?.places[0]?.id).toBe('new-castle');

  await remove('new-castle');
  const { changes, fingerprint } = await aylin.review();
  expect(changes.entries).toMatchObject([{ id: 'new-castle', kind: 'removed' }]);
  await aylin.send('POST', '/entries/places/new-castle/discard', { fingerprint });
  expect((await aylin.review()).changes).toEqual({ entries: [], reordered: [] });
});

test('restoring publishes the earlier guide anew, and keeps unpublished work as drafts', async () => {
  await aylin.edit(CASTLE, () => ({ visitMinutes: 599 }));
  await aylin.publish('A mistake');
  await baran.edit(MUSEUM, () => ({ visitMinutes: 77 }));

  expect((await aylin.send('POST', '/editions/1/restore', { liveNumber: 1 })).statusCode).toBe(409);
  const restored = await aylin.send('POST', '/editions/1/restore', { liveNumber: 2 });
  expect(restored.json()).toMatchObject({ number: 3, note: 'Restored edition 1', publishedBy: 'Aylin' });
  expect(await currentGuide(backend.db)).toEqual(await editionGuide(backend.db, 1));
  expect((await aylin.review()).changes.entries).toMatchObject([{ id: MUSEUM, editedBy: 'Baran' }]);
});

test('new English puts its translations on the to-do list until each is confirmed', async () => {
  await aylin.edit(CASTLE, () => ({ description: { en: 'A rock.', tr: 'Bir kaya.' } }));
  expect(await taskOf(CASTLE, 'outdated')).toBeUndefined();
  expect(await taskOf(CASTLE, 'untranslated')).toBe('11 languages');

  const draft = await aylin.edit(CASTLE, () => ({ description: { en: 'A tall rock.', tr: 'Bir kaya.' } }));
  expect(await taskOf(CASTLE, 'outdated')).toBe('Türkçe');
  await aylin.save(draft, {}, draft.outdated);
  expect(await taskOf(CASTLE, 'outdated')).toBeUndefined();
});

test('the to-do list holds unverified hours, facts near twelve months and old prices', async () => {
  expect(await taskOf(MUSEUM, 'hours')).toBeDefined();
  await aylin.edit(MUSEUM, ({ hours }) => ({
    hours: { ...hours, status: 'verified', checkedAt: '2026-07-09' },
    fee: null,
    verifiedAt: '2027-05-10',
  }));
  await saveOffers(backend.context, sampleOffers('2027-04-10'), 'Aylin');
  expect(await taskOf(MUSEUM, 'hours')).toBeUndefined();
  expect(await taskOf(MUSEUM, 'ageing')).toBeUndefined();
  expect(await taskOf('sample-balloon-budget', 'price')).toBeUndefined();

  backend.clock.advance(DAY_MS);
  expect(await taskOf(MUSEUM, 'ageing')).toBe('Hours last checked on 2026-07-09.');
  expect(await taskOf('sample-balloon-budget', 'price')).toBe('The price was confirmed 31 days ago.');
});

test('the to-do list says whether the flag reader is waiting, working, late or failing', async () => {
  const state = async () => (await aylin.get<Todo>('/todo')).flagReader.state;
  expect(await state()).toBe('waiting');
  await recordRead(backend.context, 'slotAuthority', () => Promise.resolve());
  expect(await state()).toBe('working');
  backend.clock.advance(DAY_MS);
  expect(await state()).toBe('late');
  await recordRead(backend.context, 'slotAuthority', () => Promise.reject(new Error('No flags on the page')));
  expect(await state()).toBe('failing');
});
