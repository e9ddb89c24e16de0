import { expect, test } from 'vitest';
import { chooseVoice } from '../src/device/speech/chooseVoice';

const VOICES = [
  { identifier: 'tr-tr-x-ama-network', language: 'tr-TR' },
  { identifier: 'tr-tr-x-ama-local', language: 'tr-TR' },
  { identifier: 'cantonese', language: 'zh-HK' },
  { identifier: 'lisbon', language: 'pt-PT' },
  { identifier: 'rio', language: 'pt-BR' },
  { identifier: 'jakarta', language: 'in-ID' },
];

test.each([
  ['one that needs no signal', 'tr', 'tr-tr-x-ama-local'],
  ["the app's variety of the language", 'pt', 'rio'],
  ["Indonesian under Android's old code", 'id', 'jakarta'],
  ['never Cantonese for Mandarin', 'zh', undefined],
])('the voice is %s', (_, language, identifier) => {
  expect(chooseVoice(VOICES, language)?.identifier).toBe(identifier);
});
