import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { mapTexts } from '@periyol/shared/rules/guide/localize';
import { COLLECTION_NAMES, guideSchema } from '@periyol/shared/schemas/guide';
import fc from 'fast-check';
import { afterEach, beforeEach, describe, expect, it } from 'vitest';
import { readGuide } from '../src/readGuide';
import { writeGuide } from '../src/writeGuide';

const edition = await readGuide();

/** One region, one place and one plan, in English and Turkish. */
const small = guideSchema.parse(
  mapTexts(
    {
      ...Object.fromEntries(COLLECTION_NAMES.map((name) => [name, []])),
      regions: edition.regions.filter(({ id }) => id === 'uchisar'),
      places: edition.places.filter(({ id }) => id === 'uchisar-castle'),
      plans: [
        {
          ...edition.plans[0],
          stops: [{ placeId: 'uchisar-castle', day: 1, visitMinutes: 45, travelMode: 'walk' }],
        },
      ],
    },
    ({ en, tr }) => ({ en, tr }),
  ),
);

let folder: string;

beforeEach(async () => {
  folder = await mkdtemp(join(tmpdir(), 'periyol-content-'));
  await writeGuide(small, folder);
});
afterEach(() => rm(folder, { recursive: true }));

const load = (file: string) => readFile(join(folder, file), 'utf8');

async function save(file: string, contents: string | Buffer) {
  await mkdir(dirname(join(folder, file)), { recursive: true });
  await writeFile(join(folder, file), contents);
}

const changeEntry = (collection: 'places' | 'plans', change: object) =>
  save(`guide/${collection}.json`, JSON.stringify([{ ...small[collection][0], ...change }]));

describe('readGuide', () => {
  it.each([
    [
      'swapped coordinates',
      { lat: 34.8, lon: 38.6 },
      'lat: Outside Cappadocia. Are latitude and longitude swapped?',
    ],
    ['a place without sources', { sourceUrls: [] }, 'sourceUrls: Too small'],
    ['a source that is not a web address', { sourceUrls: ['a leaflet'] }, 'sourceUrls.0: Invalid URL'],
    ['an unknown region', { regionId: 'atlantis' }, 'regionId: There is no region "atlantis".'],
    ['an unknown enclosing place', { partOf: 'atlantis' }, 'partOf: There is no place "atlantis".'],
    ['a misspelt field', { acessNotes: [] }, 'Unrecognized key: "acessNotes"'],
    ['a malformed picture id', { picture: { kind: 'illustration', id: 'A B' } }, 'picture.id: Invalid'],
  ])('refuses %s, naming the file, entry and field', async (_, change, fault) => {
    await changeEntry('places', change);
    await expect(readGuide(folder)).rejects.toThrow(`guide/places.json: uchisar-castle: ${fault}`);
  });

  it('refuses a plan that stops at an unknown place', async () => {
    await changeEntry('plans', {
      stops: [{ placeId: 'atlantis', day: 1, visitMinutes: 30, travelMode: 'walk' }],
    });
    await expect(readGuide(folder)).rejects.toThrow(
      'guide/plans.json: classic-first-day: stops: There is no place or region "atlantis".',
    );
  });

  it.each([
    [
      'of a text that does not exist',
      { uchisar: { 'doubts.7': 'Kuşkulu' } },
      'uchisar: doubts.7: guide/regions.json has no such text.',
    ],
    [
      'of an entry that does not exist',
      { atlantis: { names: 'Atlantis' } },
      'atlantis: names: guide/regions.json has no such text.',
    ],
    ['that is blank', { uchisar: { names: ' ' } }, 'uchisar: names: Too small'],
    ['that is not text', { uchisar: { names: 7 } }, 'uchisar: names: Invalid input: expected string'],
  ])('refuses a translation %s', async (_, translations, fault) => {
    await save('translations/id/regions.json', JSON.stringify(translations));
    await expect(readGuide(folder)).rejects.toThrow(`translations/id/regions.json: ${fault}`);
  });

  it.each(['translations/xx/places.json', 'translations/tr/place.json'])(
    'does not pass over %s in silence',
    async (file) => {
      await save(file, '{}');
      await expect(readGuide(folder)).rejects.toThrow(
        `${file}: The guide has no such language or collection.`,
      );
    },
  );

  it('reports several faults at once', async () => {
    await changeEntry('places', { sourceUrls: [] });
    await changeEntry('plans', { aliases: 'Red Tour' });
    await expect(readGuide(folder)).rejects.toThrow(/sourceUrls: .*\n.*aliases: /);
  });

  it('names a file that is missing', async () => {
    await rm(join(folder, 'guide/food.json'));
    await expect(readGuide(folder)).rejects.toThrow(/guide\/food.json: .*no such file/);
  });

  it.each([
    ['is cut short', '{ "uchisar": {'],
    ['is not UTF-8', Buffer.from('{ "uchisar": { "names": "Uçhisar" } }', 'latin1')],
  ])('names a file that %s', async (_, contents) => {
    await save('translations/tr/regions.json', contents);
    await expect(readGuide(folder)).rejects.toThrow(
      'translations/tr/regions.json: Cannot be read as JSON in UTF-8.',
    );
  });

  it('reads files as Windows and macOS leave them', async () => {
    await save('guide/places.json', `\uFEFF${(await load('guide/places.json')).replaceAll('\n', '\r\n')}`);
    await save('translations/tr/._places.json', 'resource fork');
    expect(await readGuide(folder)).toEqual(small);
  });
});

describe('writeGuide', () => {
  it('writes the whole edition so that it reads back the same', async () => {
    await writeGuide(edition, folder);
    expect(await readGuide(folder)).toEqual(edition);
  });

  it('keeps any text intact', async () => {
    const anyText = fc.string({ unit: 'grapheme' }).map((text) => `“${text}”`);
    await fc.assert(
      fc.asyncProperty(anyText, anyText, async (en, ar) => {
        const guide = { ...small, places: small.places.map((place) => ({ ...place, doubts: [{ en, ar }] })) };
        await writeGuide(guide, folder);
        expect(await readGuide(folder)).toEqual(guide);
      }),
      { seed: 1985, numRuns: 15, examples: [['[\n  1,\n  2\n]', '$& "\\']] },
    );
  });

  it('gives the same bytes whatever the order of the keys', async () => {
    const files = ['guide/places.json', 'translations/tr/places.json'];
    const before = await Promise.all(files.map(load));
    const places = small.places.map(
      (place) => Object.fromEntries(Object.entries(place).reverse()) as typeof place,
    );
    await writeGuide({ ...small, places }, folder);
    expect(await Promise.all(files.map(load))).toEqual(before);
  });

  it('puts each point of a trail on one line', async () => {
    const line = {
      segments: [
        [
          [38.6, 34.8],
          [38.61, 34.81],
        ],
      ],
      accuracy: 'walked',
      credit: 'A walker',
    };
    await writeGuide(
      guideSchema.parse({ ...small, trails: [{ ...edition.trails[0], regionId: null, line }] }),
      folder,
    );
    expect(await load('guide/trails.json')).toMatch(/^ +\[38\.6, 34\.8\],\n +\[38\.61, 34\.81\]$/m);
  });

  it('removes the file of translations that the guide no longer has', async () => {
    expect(existsSync(join(folder, 'translations/tr/places.json'))).toBe(true);
    await writeGuide(guideSchema.parse(mapTexts(small, ({ en }) => ({ en }))), folder);
    expect(existsSync(join(folder, 'translations/tr/places.json'))).toBe(false);
  });

  it('leaves the folder alone when the guide is invalid', async () => {
    await expect(writeGuide({ ...small, places: [] }, folder)).rejects.toThrow('There is no place or region');
    expect(await readGuide(folder)).toEqual(small);
  });
});
