import { isRecord } from '@periyol/shared/rules/editing/fieldChanges';
import type { Draft, EntrySummary } from '@periyol/shared/schemas/editing';
import { errorReplySchema } from '@periyol/shared/schemas/errors';
import { COLLECTION_NAMES } from '@periyol/shared/schemas/guide';
import fc from 'fast-check';
import type { InjectOptions, LightMyRequestResponse } from 'fastify';
import sharp from 'sharp';
import { afterAll, expect, test } from 'vitest';
import { sampleOffers } from '../../../dev/seed/sampleOffers';
import { importContent } from '../../src/services/editing/importContent';
import { saveOffers } from '../../src/services/editing/offers';
import { openDesk, PASSWORD } from '../office/desk';
import { offerRow, sheetOf } from '../office/sheets';
import { startTestBackend } from '../support';
import { VISITOR_BODIES } from './visitorRequests';

const backend = await startTestBackend({ env: { RATE_LIMIT_PER_MINUTE: '1000000' } });
afterAll(() => backend.close());
const { edition } = await importContent(backend.context);
await saveOffers(backend.context, sampleOffers('2027-05-10'), 'Test');
const desk = await openDesk(backend, 'Aylin');

const BAD_TEXTS = [
  ...['', ' ', 'a\0b', 'a\ud800', '\udc00b', '\u202e😀', "'; --", '__proto__', 'constructor', '../..', '%'],
  ...['-1', '0', '1e999', '99999999999999999999', '0000-01-01', '9999-12-31', '2027-02-30', 'x'.repeat(3000)],
];
/** As JSON source, since JSON.stringify cannot write some of these. */
const badJson = fc.oneof(
  { weight: 3, arbitrary: fc.constantFrom(...BAD_TEXTS).map((text) => JSON.stringify(text)) },
  fc.constantFrom('1e999', '-1e999', '1e308', '-0', '5e-324', '2147483648', '9007199254740993', 'null'),
  fc.constantFrom(
    '['.repeat(20_000) + ']'.repeat(20_000),
    `${'{"en":'.repeat(8000)}1${'}'.repeat(8000)}`,
    '{"__proto__":{"id":1}}',
    '{',
  ),
  fc.json({ maxDepth: 2, stringUnit: 'binary' }),
);
const badUrlPart = fc.constantFrom(
  ...BAD_TEXTS.map((text) => encodeURIComponent(Buffer.from(text).toString())),
  ...['%ed%a0%80', '%zz', 'a&date=b&area=c&revision=d'],
);
const badHeaders = fc.dictionary(
  fc.constantFrom('content-type', 'range', 'if-range', 'if-none-match', 'cookie', 'csrf-token', 'origin'),
  fc.oneof(
    fc.string(),
    fc.constantFrom(
      'multipart/form-data',
      'multipart/form-data; boundary=a',
      'text/plain',
      'periyol_editor=%00.%',
    ),
    fc.constantFrom('bytes=-0', 'bytes=9-1', `bytes=${'9'.repeat(30)}-`, 'bytes=0-1,5-6'),
  ),
  { minKeys: 1, maxKeys: 2 },
);

/** The JSON of a valid body with one of its values, at any depth, replaced. */
function spoil(body: unknown, position: number, json: string) {
  let count = 0;
  JSON.stringify(body, (_, value: unknown) => (count++, value));
  let before = position % count;
  return JSON.stringify(body, (_, value: unknown) => (before-- === 0 ? 'SPOILED' : value)).replace(
    '"SPOILED"',
    () => json,
  );
}

function expectAnswerOrRefusal(reply: LightMyRequestResponse) {
  if (reply.statusCode < 400) return;
  const { code } = errorReplySchema.parse(reply.json());
  if (code !== 'no_data') expect(reply.statusCode, backend.logLines.at(-1)).toBeLessThan(500);
}

const URL_VALUES = {
  collection: 'places',
  id: 'uchisar-castle',
  hash: edition?.packParts[0]?.hash,
  fingerprint: 'a'.repeat(64),
  revision: '00000000-0000-4000-8000-000000000000',
  date: '2027-05-10',
  area: 'goreme',
};

async function validBody(path: string): Promise<object> {
  if (path in VISITOR_BODIES) return VISITOR_BODIES[path];
  if (path.endsWith('/session')) return { email: desk.email, password: PASSWORD };
  if (path.endsWith('/restore')) return { liveNumber: 1 };
  if (path.endsWith('{collection}')) return { ...(await desk.open(URL_VALUES.id)), stillRight: [] };
  expect(path, 'A new route needs a valid body here').toMatch(/\/(editions|discard)$/);
  await desk.edit(URL_VALUES.id, ({ lat }) => ({ lat: lat + 0.0001 }));
  return { fingerprint: (await desk.review()).fingerprint, note: 'A correction' };
}

const routes = Object.entries(backend.app.swagger().paths ?? {})
  .flatMap(([path, methods]) =>
    Object.entries(methods as object).map(([method, operation]) => ({
      path,
      method: method.toUpperCase() as InjectOptions['method'],
      hasParameters: isRecord(operation) && 'parameters' in operation,
      hasBody: isRecord(operation) && 'requestBody' in operation,
    })),
  )
  // It takes no input, and would end the session that the others need.
  .filter(({ method, path }) => `${method} ${path}` !== 'DELETE /admin/api/session');

const position = fc.noBias(fc.nat());

test.each(routes)(
  '$method $path never fails on a bad address, header or body',
  async ({ method, path, hasParameters, hasBody }) => {
    const body = hasBody ? await validBody(path) : undefined;
    // Signing in again would end the session that it was sent with.
    const session = body && 'password' in body ? {} : desk.headers;
    const template = `${path}?date={date}&area={area}&revision={revision}&fingerprint={fingerprint}`;
    async function send({ values = {}, headers = {}, payload = body && JSON.stringify(body) }) {
      const url = template.replace(
        /{(\w+)}/g,
        (_, name: string) => ({ ...URL_VALUES, ...values })[name] ?? '1',
      );
      const type = body && { 'content-type': 'application/json' };
      // Starts the day's allowances and the sign-in limits afresh.
      backend.clock.advance(86_400_000);
      expectAnswerOrRefusal(
        await backend.app.inject({ method, url, payload, headers: { ...session, ...type, ...headers } }),
      );
    }

    const names = fc.constantFrom(...(template.match(/(?<={)\w+/g) ?? []));
    const values = fc.dictionary(names, badUrlPart, { minKeys: 1, maxKeys: 2 });
    const payload = fc.tuple(position, badJson).map(([at, json]) => spoil(body, at, json));
    if (hasParameters)
      await fc.assert(fc.asyncProperty(fc.record({ values }), send), { seed: 9, numRuns: 30 });
    await fc.assert(fc.asyncProperty(fc.record({ headers: badHeaders }), send), { seed: 9, numRuns: 15 });
    if (body) await fc.assert(fc.asyncProperty(fc.record({ payload }), send), { seed: 9, numRuns: 40 });
    expect((await desk.send('GET', '/session')).statusCode).toBe(200);
  },
);

test.each([...COLLECTION_NAMES, 'offers'])(
  'a bad value in one of the %s breaks neither saving nor listing',
  async (collection) => {
    const path = `/entries/${collection}`;
    const [first] = await desk.get<EntrySummary[]>(path);
    await fc.assert(
      fc.asyncProperty(position, badJson, async (at, json) => {
        const { entry, revision } = await desk.get<Draft>(`${path}/${first?.id}`);
        expectAnswerOrRefusal(
          await backend.app.inject({
            method: 'POST',
            url: `/admin/api${path}`,
            headers: { ...desk.headers, 'content-type': 'application/json' },
            payload: spoil({ entry, revision, stillRight: [] }, at, json),
          }),
        );
      }),
      { seed: 9, numRuns: 40 },
    );
    await desk.get(path);
  },
);

test('whatever those saves let through can be reviewed, served, and published or refused', async () => {
  await desk.get('/todo');
  expect((await backend.app.inject('/offers')).statusCode).toBe(200);
  expectAnswerOrRefusal(await desk.send('POST', '/editions', await validBody('/editions')));
});

const grey = { width: 400, height: 400, channels: 3, background: 'grey' } as const;

test.each([
  ['JPEG', '/photos', await sharp({ create: grey }).jpeg().toBuffer()],
  [
    'GPX',
    '/trail-lines',
    '<gpx><trk><trkseg><trkpt lat="38.64" lon="34.83"/><trkpt lat="38.65" lon="34.83"/></trkseg></trk></gpx>',
  ],
  ['GeoJSON', '/trail-lines', '{"type":"LineString","coordinates":[[34.83,38.64],[34.83,38.65]]}'],
  ['CSV', '/offer-previews', sheetOf(offerRow({}))],
])('a damaged %s file never fails the server', async (_, path, content) => {
  const file = Buffer.from(content);
  const damage = fc.oneof(fc.constantFrom(...BAD_TEXTS), badJson, fc.uint8Array());
  await fc.assert(
    fc.asyncProperty(position, damage, fc.boolean(), async (at, inserted, isCut) => {
      const split = at % file.length;
      const parts = [
        file.subarray(0, split),
        Buffer.from(inserted),
        file.subarray(isCut ? file.length : split),
      ];
      expectAnswerOrRefusal(await desk.upload(path, Buffer.concat(parts)));
    }),
    { seed: 9, numRuns: 60 },
  );
});

test("the back office's pages never fail on a bad address or header", async () => {
  await fc.assert(
    fc.asyncProperty(badUrlPart, badHeaders, async (part, headers) => {
      expect((await backend.app.inject({ url: `/admin/${part}`, headers })).statusCode).not.toBe(500);
    }),
    { seed: 9, numRuns: 80 },
  );
});
