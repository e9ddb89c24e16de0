import { readFile, stat } from 'node:fs/promises';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { hasCover, renderCovers } from '../covers';
import { SCENES } from '../covers/scenes';
import { drawScene } from '../covers/stage';
import { readGuide } from '../src/readGuide';

const guide = await readGuide();
const covers = await renderCovers([...SCENES.keys()]);

const illustrationsOf = (entries) =>
  entries.flatMap(({ picture }) => (picture?.kind === 'illustration' ? picture.id : []));

describe('covers', () => {
  it('draws every illustration that the guide names', () => {
    const ids = illustrationsOf(Object.values(guide).flat());
    expect(ids).toContain('places-uchisar-castle');
    expect(ids.filter((id) => !hasCover(id))).toEqual([]);
  });

  it('gives each entry its own picture', () => {
    const ids = illustrationsOf(Object.values(guide).flat());
    expect(new Set(ids).size).toBe(ids.length);
  });

  it('has no two thumbnails that look the same at a glance', async () => {
    const glances = await Promise.all(
      [...covers].map(async ([id, { thumb }]) => ({
        id,
        pixels: await sharp(thumb).resize(16).raw().toBuffer(),
      })),
    );
    const meanDifference = (a, b) => a.reduce((sum, value, i) => sum + Math.abs(value - b[i]), 0) / a.length;
    const twins = glances.flatMap((a, index) =>
      glances
        .slice(index + 1)
        .filter((b) => meanDifference(a.pixels, b.pixels) < 6)
        .map((b) => `${a.id} and ${b.id}`),
    );
    expect(twins).toEqual([]);
  });

  it('leaves no broken number or colour in a drawing', () => {
    const broken = [...SCENES].filter(([id, scene]) =>
      /NaN|undefined|Infinity|=>/.test(drawScene(id, scene)),
    );
    expect(broken.map(([id]) => id)).toEqual([]);
  });

  it('makes a wide picture and a small square thumbnail', async () => {
    const { full, thumb } = covers.get('places-pasabag');
    expect(await sharp(full).metadata()).toMatchObject({ format: 'webp', width: 810, height: 477 });
    expect(await sharp(thumb).metadata()).toMatchObject({ format: 'webp', width: 220, height: 220 });
  });

  it('stays under 2.5 MB in all', async () => {
    const paths = [...covers.values()].flatMap(({ full, thumb }) => [full, thumb]);
    const files = await Promise.all(paths.map((path) => readFile(path)));
    expect(Buffer.concat(files).length).toBeLessThan(2_500_000);
  });

  it('reuses a picture that it has drawn', async () => {
    const { full } = covers.get('dawn-balloons');
    const before = await stat(full);
    expect((await renderCovers(['dawn-balloons'])).get('dawn-balloons').full).toBe(full);
    expect((await stat(full)).mtimeMs).toBe(before.mtimeMs);
  });

  it('names an illustration that does not exist', async () => {
    await expect(renderCovers(['places-atlantis'])).rejects.toThrow('no illustration "places-atlantis"');
  });
});
