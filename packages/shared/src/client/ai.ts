import { guideAnswerSchema, type GuideAnswer, type GuideQuestion } from '../schemas/aiGuide';
import type { Transport } from './transport';

export interface AiCalls {
  ask(question: Omit<GuideQuestion, 'installId'>): Promise<GuideAnswer>;
}

export function aiCalls(transport: Transport): AiCalls {
  return {
    ask: (question) =>
      transport.post('/ai', { installId: transport.installId, ...question }, guideAnswerSchema),
  };
}
