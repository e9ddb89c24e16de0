import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import pg from 'pg';
import { onTestFinished } from 'vitest';

/** A loopback port in front of PostgreSQL, so that a test can take it away without stopping it. */
export async function startDatabaseRelay(databaseUrl: string) {
  const { host, port, user = '', password, database } = new pg.Client(databaseUrl);
  const target = host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
  const clients = new Set<Socket>();
  let isCut = false;
  let fatalWord: string | undefined;

  const server = createServer((client) => {
    if (isCut) return client.destroy();
    const postgres = connect(target);
    const hangUp = () => {
      clients.delete(client.destroy());
      postgres.destroy();
    };
    clients.add(client);
    for (const side of [client, postgres]) side.on('error', hangUp).on('close', hangUp);
    client.on('data', (bytes) => (fatalWord && bytes.includes(fatalWord) ? hangUp() : postgres.write(bytes)));
    postgres.pipe(client);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void server.close());

  const login = [user, password ?? ''].map(encodeURIComponent).join(':');
  return {
    url: `postgresql://${login}@127.0.0.1:${(server.address() as AddressInfo).port}/${database}`,
    cut() {
      isCut = true;
      for (const client of clients) client.destroy();
    },
    /** Connections look sound until they send this word. */
    cutAt(word: string) {
      fatalWord = word;
    },
    mend() {
      isCut = false;
      fatalWord = undefined;
    },
  };
}
