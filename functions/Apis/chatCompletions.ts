import {z} from 'zod/v3';
import {requireSetting} from '../../lib/Helpers/settingsHelper';
import {SECOND} from '../../lib/Helpers/timeHelper';
import type {ServerSettings} from '../../types/serverSettings';
import {addressOf, bodyOf, requestJson} from './jsonRequest';

export interface Prompt {
  instructions: string;
  /** Sent as JSON in a message of its own, apart from the instructions. */
  data: unknown;
  answerName: string;
  answerSchema: object;
}

const completionSchema = z.object({
  choices: z
    .array(
      z.object({
        message: z.object({content: z.string()}),
        finish_reason: z.string().nullish(),
      }),
    )
    .nonempty(),
});

/** The model's answer as parsed JSON. Servers drop parts of a schema silently, so the caller checks it. */
export async function askModel(
  settings: ServerSettings,
  {instructions, data, answerName, answerSchema}: Prompt,
): Promise<unknown> {
  // Vendors print their address both with and without the version.
  const base = requireSetting(settings, 'MODEL_URL').replace(
    /\/v1(\/chat\/completions)?\/*$/,
    '',
  );
  const reply = await requestJson(addressOf(base, '/v1/chat/completions'), {
    method: 'POST',
    headers: {
      'Content-Type': 'application/json',
      ...(settings.MODEL_KEY && {
        Authorization: `Bearer ${settings.MODEL_KEY}`,
      }),
    },
    body: JSON.stringify({
      model: requireSetting(settings, 'MODEL_NAME'),
      messages: [
        {role: 'system', content: instructions},
        {role: 'user', content: JSON.stringify(data)},
      ],
      stream: false,
      max_tokens: 2000,
      response_format: {
        type: 'json_schema',
        json_schema: {name: answerName, strict: true, schema: answerSchema},
      },
    }),
    signal: AbortSignal.timeout(settings.MODEL_TIMEOUT_SECONDS * SECOND),
  });
  const [{message, finish_reason}] = bodyOf(reply, completionSchema).choices;
  if (finish_reason === 'length') {
    throw new Error('was cut off');
  }
  try {
    return JSON.parse(message.content);
  } catch {
    // The parser's error quotes the answer, which can quote the member.
    throw new Error('answered with something other than JSON');
  }
}
