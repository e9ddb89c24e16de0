import { crc32 } from 'node:zlib';
import type { OfferPreview, StoredPhoto } from '@periyol/shared/schemas/editing';
import sharp from 'sharp';
import { afterAll, describe, expect, test } from 'vitest';
import { listOffers, saveOffers } from '../../src/services/editing/offers';
import { startTestBackend } from '../support';
import { openDesk, refusalOf } from './desk';
import { offerRow, sheetOf } from './sheets';

const backend = await startTestBackend();
const desk = await openDesk(backend, 'Aylin');
afterAll(() => backend.close());

describe('photos', () => {
  const plain = (width: number, height: number) =>
    sharp({ create: { width, height, channels: 3, background: 'tan' } });

  async function pngClaiming(side: number) {
    const png = await plain(500, 500).png().toBuffer();
    png.writeUInt32BE(side, 16);
    png.writeUInt32BE(side, 20);
    png.writeUInt32BE(crc32(png.subarray(12, 29)), 29);
    return png;
  }

  test("a phone's photo is turned upright, made smaller, and loses its metadata", async () => {
    const photo = await plain(4000, 3000)
      .withMetadata({ orientation: 6 })
      .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '38/1 38/1 0/1' } })
      .jpeg()
      .toBuffer();
    expect((await sharp(photo).metadata()).exif).toBeDefined();

    const { hash, thumbHash } = (await desk.upload('/photos', photo)).json<StoredPhoto>();
    for (const [stored, width, height] of [
      [hash, 960, 1280],
      [thumbHash, 300, 400],
    ]) {
      const header = await sharp((await desk.send('GET', `/photos/${stored}`)).rawPayload).metadata();
      expect(header).toMatchObject({ format: 'webp', width, height });
      expect(header.exif).toBeUndefined();
    }
  });

  test.each([
    ['text', () => 'Not a picture at all', /^422 This is not a JPEG/],
    ['an empty file', () => '', /^422 This file is empty/],
    [
      'an SVG',
      () => '<svg xmlns="http://www.w3.org/2000/svg" width="900" height="900"/>',
      /^422 This is not a JPEG/,
    ],
    [
      'half a JPEG',
      async () => (await plain(900, 900).jpeg().toBuffer()).subarray(0, 1500),
      /^422 .*cut short/,
    ],
    ['a tiny picture', () => plain(64, 64).png().toBuffer(), /^422 .*64 × 64/],
    ['a small file that claims 900 megapixels', () => pngClaiming(30_000), /^422 .*60 megapixels/],
    ['a file over the size limit', () => new Uint8Array(15_100_000), /^413 .*15 MB/],
  ])('%s is refused', async (_, content, refusal) => {
    expect(refusalOf(await desk.upload('/photos', await content()))).toMatch(refusal);
  });

  test('a file that announces too many bytes is refused before any of it is read', async () => {
    const headers = {
      ...desk.headers,
      'content-type': 'multipart/form-data; boundary=x',
      'content-length': '900000000',
    };
    const response = await backend.app.inject({
      method: 'POST',
      url: '/admin/api/photos',
      headers,
      payload: '--x',
    });
    expect(response.statusCode).toBe(413);
  });
});

describe("a partner's CSV", () => {
  const preview = async (csv: string) => (await desk.upload('/offer-previews', csv)).json<OfferPreview>();
  const apply = async (csv: string, previewed?: OfferPreview) =>
    desk.upload(`/offer-imports?fingerprint=${(previewed ?? (await preview(csv))).fingerprint}`, csv);
  const saved = async (id: string) => (await listOffers(backend.db)).filter((offer) => offer.id === id);

  test('one bad row stops them all, and a preview saves nothing', async () => {
    const csv = sheetOf(offerRow({ id: 'good' }), offerRow({ id: 'bad', price: 'ask us' }));
    expect((await preview(csv)).errors).toMatchObject([{ row: 3, column: 'Price' }]);
    expect((await apply(csv)).statusCode).toBe(422);
    expect((await preview(sheetOf(offerRow({ id: 'good' })))).rows).toMatchObject([{ effect: 'new' }]);
    expect(await saved('good')).toEqual([]);
  });

  test('a second file updates the offer, and keeps the translations of unchanged English only', async () => {
    await apply(sheetOf(offerRow()));
    const translated = (await saved('sunset-ride')).map((offer) => ({
      ...offer,
      title: { ...offer.title, tr: 'Gün batımı turu' },
      cancellation: { ...offer.cancellation, tr: 'Ücretsiz iptal.' },
    }));
    await saveOffers(backend.context, translated, 'Baran');
    expect((await preview(sheetOf(offerRow()))).rows).toMatchObject([{ effect: 'same' }]);

    await apply(sheetOf(offerRow({ price: '1.400', cancellation: 'No refunds.' })));
    expect(await saved('sunset-ride')).toEqual([
      { ...translated[0], priceTry: 1400, cancellation: { en: 'No refunds.' } },
    ]);
  });

  test("it overwrites neither another operator's offer nor one changed since the preview", async () => {
    await apply(sheetOf(offerRow({ id: '1' })));
    expect((await preview(sheetOf(offerRow({ id: '1', operator: 'Rival' })))).errors).toMatchObject([
      { row: 2, column: 'Id' },
    ]);

    const csv = sheetOf(offerRow({ id: '1', price: '2000' }));
    const previewed = await preview(csv);
    await apply(sheetOf(offerRow({ id: '1', price: '3000' })));
    expect((await apply(csv, previewed)).statusCode).toBe(409);
    expect(await saved('1')).toMatchObject([{ priceTry: 3000 }]);
  });
});
