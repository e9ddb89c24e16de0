import { expect, test } from 'vitest';
import { keepOrder } from '../src/i18n/keepOrder';

test.each(['1 · 09:00–09:45', '650 TL', '+90 384 271 00 00', 'Free until 72 hours before.'])(
  '%s reads left to right',
  (text) => {
    expect(keepOrder(text)).toEqual({ text, direction: 'ltr' });
  },
);

test.each([
  ['من 05:00–10:00.', 'من ⟦05:00–10:00⟧.'],
  ['±8 م', '⟦±8⟧ م'],
  ['اتصل +90 384 271 00 00 الآن', 'اتصل ⟦+90 384 271 00 00⟧ الآن'],
  ['45 د', '45 د'],
])('in Arabic, %s keeps its figures in order', (text, isolated) => {
  expect(keepOrder(text)).toEqual({
    text: isolated.replace('⟦', '\u2066').replace('⟧', '\u2069'),
    direction: 'rtl',
  });
});
