import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import fastifyStatic from '@fastify/static';
import Fastify from 'fastify';
import { exportProject, repositoryPath } from '../../dev/expo';
import { copyOcrFiles } from '../../dev/ocrFiles';

/** Exports an Expo project for the web, with gzipped copies beside its files, and gives the folder. */
export async function exportForWeb(project: string) {
  const folder = repositoryPath(`.cache/web/${project}`);
  if (process.env.REUSE_BUILD) return folder;
  await exportProject(project, ['--platform', 'web', '--output-dir', folder]);
  for (const name of await readdir(folder, { recursive: true })) {
    if (!/\.(js|css|html|ttf)$/.test(name)) continue;
    await writeFile(join(folder, `${name}.gz`), gzipSync(await readFile(join(folder, name))));
  }
  return folder;
}

export async function serveFolder(root: string) {
  const server = Fastify({ forceCloseConnections: true });
  await server.register(fastifyStatic, { root, preCompressed: true });
  return { url: await server.listen({ host: '127.0.0.1', port: 0 }), close: () => server.close() };
}

/** A production build of the dev entry, on a free loopback port. */
export async function serveApp() {
  await copyOcrFiles(repositoryPath('dev'));
  return serveFolder(await exportForWeb('dev'));
}
