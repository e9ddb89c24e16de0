import { randomUUID } from 'node:crypto';
import { readGuide } from '@periyol/content/readGuide';
import { DAY_MS } from '@periyol/shared/rules/plainDate';
import { afterAll, beforeEach } from 'vitest';
import type { ChatRequest } from '../../../dev/standIns/languageModel';
import type { Environment } from '../../src/core/settings';
import { publishEdition } from '../../src/services/publishEdition';
import { startTestBackend } from '../support';

/** One backend for a test file, with the guide published. Each test gets a new day, and so new allowances. */
export async function startToolsBackend(env?: Environment) {
  const backend = await startTestBackend({ env });
  const guide = await readGuide();
  await publishEdition(backend.context, { guide, publishedBy: 'Test', note: '' });
  const model = backend.standIns.languageModel;
  beforeEach(() => {
    backend.clock.advance(DAY_MS);
    model.fault = 'none';
    model.controls.reply = null;
    model.requests.length = 0;
  });
  afterAll(() => backend.close());

  const post = (url: string, payload: object, remoteAddress?: string) =>
    backend.app.inject({ method: 'POST', url, payload, remoteAddress });
  return {
    backend,
    guide,
    model,
    ask: (fields: object = {}, address?: string) =>
      post('/ai', { installId: randomUUID(), message: 'Tell me about Uçhisar Castle', ...fields }, address),
    translate: (fields: object = {}, address?: string) =>
      post('/translate', { kind: 'text', sourceText: 'Merhaba', targetLang: 'en', ...fields }, address),
    lastPrompt: () => {
      const [system = '', user = ''] = (model.requests.at(-1)?.body as ChatRequest).messages.map(
        ({ content }) => content,
      );
      return { system, user };
    },
  };
}
