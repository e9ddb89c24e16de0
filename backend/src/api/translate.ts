import { translationRequestSchema, translationSchema } from '@periyol/shared/schemas/translation';
import type { Context } from '../core/context';
import { requireProvider } from '../core/errors';
import type { Api } from '../core/router';
import { withAllowance } from '../services/allowances';
import { translate } from '../services/translation';

export function translateRouter(api: Api, context: Context): void {
  api.post(
    '/translate',
    {
      schema: {
        summary: 'Explains the dishes of a menu, or translates text, of up to 4,000 characters',
        body: translationRequestSchema,
        response: { 200: translationSchema },
      },
    },
    ({ body, ip }) => {
      const model = requireProvider(context.providers.languageModel, 'Translation');
      return withAllowance(context, { feature: 'translate', address: ip }, () => translate(model, body));
    },
  );
}
