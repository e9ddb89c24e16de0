import { istanbulDate } from '@periyol/shared/rules/istanbulTime';
import { guideAnswerSchema, guideQuestionSchema } from '@periyol/shared/schemas/aiGuide';
import type { Context } from '../core/context';
import { requireProvider, ServiceError } from '../core/errors';
import type { Api } from '../core/router';
import { answerQuestion } from '../services/aiGuide/answerQuestion';
import { withAllowance } from '../services/allowances';
import { currentGuide } from '../services/editions';

export function aiRouter(api: Api, context: Context): void {
  api.post(
    '/ai',
    {
      schema: {
        summary:
          'Answers a question from the published guide, up to 20 times an Istanbul day for each install',
        body: guideQuestionSchema,
        response: { 200: guideAnswerSchema },
      },
    },
    async ({ body, ip }) => {
      const model = requireProvider(context.providers.languageModel, 'The AI guide');
      const guide = await currentGuide(context.db);
      if (!guide) throw new ServiceError('no_data', 'No guide has been published yet.');
      const today = istanbulDate(context.clock.now());
      return withAllowance(
        context,
        { feature: 'ai', address: ip, installId: body.installId },
        async (remaining) => ({
          ...(await answerQuestion(model, { guide, today }, body)),
          remaining,
        }),
      );
    },
  );
}
