import * as z from 'zod';
import { ServiceError } from '../../core/errors';
import type { Settings } from '../../core/settings';
import { fetchJson } from './upstream';

// Under the app's 15 s, so that nobody is charged for an answer that the phone has stopped waiting for.
const TIMEOUT_MS = 13_000;
// Some servers leave a reasoning model's thoughts in front of its answer.
const THOUGHTS = /^\s*<think>.*?<\/think>/s;

const completionSchema = z.object({
  choices: z.array(
    z.object({ finish_reason: z.string().nullish(), message: z.object({ content: z.string().nullish() }) }),
  ),
});

export interface ModelTask<Reply> {
  name: string;
  /** Never holds a visitor's words: those go in `input`, which is sent as JSON. */
  instructions: string;
  input: object;
  reply: z.ZodType<Reply>;
  maxTokens: number;
}

export interface LanguageModel {
  complete<Reply>(task: ModelTask<Reply>): Promise<Reply>;
}

class UnusableReply extends ServiceError {
  constructor(fault: string) {
    super('upstream_failed', `The language model's reply was ${fault}.`);
  }
}

/** Whether a failed call still made the model work, and so still cost the operator. */
export function spentTokens(error: unknown): boolean {
  const cause = error instanceof Error ? error.cause : undefined;
  return error instanceof UnusableReply || (cause instanceof Error && cause.name === 'TimeoutError');
}

/** The length is checked afterwards: in the JSON schema, a server would enforce it by cutting the text short. */
export function modelText(maxLength: number): z.ZodType<string> {
  return z
    .string()
    .trim()
    .refine((text) => text.length > 0 && text.length <= maxLength);
}

export function createLanguageModel(settings: Settings): LanguageModel | null {
  const { languageModelUrl, languageModelName, languageModelKey } = settings;
  if (!languageModelUrl) return null;
  const server = {
    name: 'The language model',
    url: `${languageModelUrl}/chat/completions`,
    headers: languageModelKey ? { authorization: `Bearer ${languageModelKey}` } : undefined,
    timeoutMs: TIMEOUT_MS,
  };

  return {
    async complete({ name, instructions, input, reply, maxTokens }) {
      const schema = z.toJSONSchema(reply);
      const json = {
        model: languageModelName,
        messages: [
          {
            role: 'system',
            content: `${instructions}\nReply only with JSON of this schema: ${JSON.stringify(schema)}`,
          },
          { role: 'user', content: JSON.stringify(input) },
        ],
        temperature: 0.2,
        max_tokens: maxTokens,
        reasoning_effort: 'none',
        response_format: { type: 'json_schema', json_schema: { name, schema } },
      };
      const [choice] = (await fetchJson({ ...server, json }, completionSchema)).choices;
      if (choice?.finish_reason !== 'stop') throw new UnusableReply('cut off');
      try {
        return reply.parse(JSON.parse(choice.message.content?.replace(THOUGHTS, '') ?? ''));
      } catch {
        throw new UnusableReply('malformed');
      }
    },
  };
}
