import { expect, test } from 'vitest';
import { startTestBackend } from '../support';
import { startToolsBackend } from './support';

const { model, translate, lastPrompt } = await startToolsBackend({ LANGUAGE_MODEL_KEY: 'test-key' });
const MENU = { kind: 'menu', sourceText: 'ANA YEMEKLER\nTesti kebabı 1.250,50 TL\nAyran ₺55' };

test('speaks chat completions, with the key and an enforced schema', async () => {
  model.controls.reply = { content: '<think>A greeting.</think>\n{"translation": "Hallo"}' };
  const reply = await translate({ sourceLang: 'tr', targetLang: 'de' });
  expect(reply.json()).toEqual({
    resultItems: [{ original: 'Merhaba', explanation: 'Hallo', priceTry: null }],
  });
  expect(model.requests).toMatchObject([
    {
      url: '/chat/completions',
      headers: { authorization: 'Bearer test-key' },
      body: {
        model: 'stand-in',
        response_format: {
          type: 'json_schema',
          json_schema: { name: 'translation', schema: { required: ['translation'] } },
        },
      },
    },
  ]);
  expect(JSON.parse(lastPrompt().user)).toEqual({ from: 'Türkçe', to: 'Deutsch', text: 'Merhaba' });
});

test('reads prices itself and shows none to the model', async () => {
  model.controls.reply = { content: '{"2": "A yoghurt drink.", "1": "A stew."}' };
  expect((await translate(MENU)).json()).toEqual({
    resultItems: [
      { original: 'Testi kebabı', explanation: 'A stew.', priceTry: 1250.5 },
      { original: 'Ayran', explanation: 'A yoghurt drink.', priceTry: 55 },
    ],
  });
  expect(lastPrompt().user).not.toMatch(/250|55/);
});

test.each([
  ['cut off', { content: '{"1": "A stew.", "2": "A yog"}', finishReason: 'length' }],
  ['empty', { content: null }],
  ['not JSON', { content: 'Here is your menu!' }],
  ['a dish short', { content: '{"1": "A yoghurt drink."}' }],
  ['a dish over', { content: '{"1": "Mains.", "2": "A stew.", "3": "A yoghurt drink."}' }],
  ['blank for a dish', { content: '{"1": "A stew.", "2": " "}' }],
])('a reply that is %s is an error, not a result', async (_, reply) => {
  model.controls.reply = reply;
  const response = await translate(MENU);
  expect([response.statusCode, response.json()]).toMatchObject([502, { code: 'upstream_failed' }]);
});

test('takes 4,000 characters', async () => {
  expect((await translate({ sourceText: '好'.repeat(4000) })).statusCode).toBe(200);
});

test.each([{ sourceText: 'a'.repeat(4001) }, { sourceText: ' \n' }, { targetLang: 'xx' }, { kind: 'photo' }])(
  'refuses bad input without calling the model (%#)',
  async (fields) => {
    expect((await translate(fields)).statusCode).toBe(400);
    expect(model.requests).toEqual([]);
  },
);

test('answers 503 with a reason when no model is set', async () => {
  const bare = await startTestBackend({ env: { LANGUAGE_MODEL_URL: '' } });
  const response = await bare.app.inject({
    method: 'POST',
    url: '/translate',
    payload: { ...MENU, targetLang: 'en' },
  });
  await bare.close();
  expect([response.statusCode, response.json()]).toMatchObject([503, { code: 'not_configured' }]);
});
