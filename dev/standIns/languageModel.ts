import { readGuide } from '@periyol/content/readGuide';
import type { Guide } from '@periyol/shared/schemas/guide';
import type { FastifyInstance } from 'fastify';
import { cannedReply, type TaskInput } from './cannedReplies';
import type { StandInWorld } from './frame';

export interface ChatRequest {
  model: string;
  messages: { role: string; content: string }[];
}

interface LanguageModelControls {
  /** While set, it is sent in place of every canned reply. */
  reply: { content: string | null; finishReason?: string } | null;
}

export function languageModelStandIn(
  server: FastifyInstance,
  { clock }: StandInWorld,
): LanguageModelControls {
  const controls: LanguageModelControls = { reply: null };
  let guide: Promise<Guide> | undefined;

  server.post<{ Body: ChatRequest }>('/chat/completions', async ({ body }) => {
    const input = JSON.parse(body.messages.at(-1)?.content ?? '') as TaskInput;
    const { content, finishReason = 'stop' } = controls.reply ?? {
      content: JSON.stringify(cannedReply(await (guide ??= readGuide()), input)),
    };
    return {
      id: 'chatcmpl-stand-in',
      object: 'chat.completion',
      created: Math.floor(clock.now().getTime() / 1000),
      model: body.model,
      choices: [{ index: 0, finish_reason: finishReason, message: { role: 'assistant', content } }],
    };
  });
  return controls;
}
