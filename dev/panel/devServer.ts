import { apiUrl } from '../apiUrl';
import type { StandIns } from '../standIns';

/** Calls a route that the dev entry adds to the backend: a POST when there is a body, otherwise a GET. */
export async function askDevServer<T>(path: string, body?: object): Promise<T> {
  const response = await fetch(
    `${apiUrl}/dev${path}`,
    body && { method: 'POST', headers: { 'content-type': 'application/json' }, body: JSON.stringify(body) },
  );
  const text = await response.text();
  if (!response.ok) throw new Error(text);
  return JSON.parse(text || 'null') as T;
}

export function askStandIn<T>(name: keyof StandIns, path: string, body?: object): Promise<T> {
  return askDevServer(`/stand-ins/${name}`, { path, body });
}
