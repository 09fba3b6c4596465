import {json, Router} from 'express';
import {finderInputSchema} from '../../types/finder';
import {standInSettings} from '../backend/environment';
import {samplePicks} from '../samples/finderPicks';

const refusal = (code: number, type: string, message: string) => ({
  code,
  type,
  message,
});

/** A chat-completions server as strict as the strictest of llama.cpp, Ollama and vLLM. */
export function createModelStandIn() {
  return Router().post('/v1/chat/completions', json(), (request, response) => {
    const {model, messages, response_format: format} = request.body ?? {};
    const error = [
      request.get('authorization') !== `Bearer ${standInSettings.MODEL_KEY}` &&
        refusal(401, 'authentication_error', 'The key is not valid.'),
      model !== standInSettings.MODEL_NAME &&
        refusal(404, 'not_found_error', 'There is no such model.'),
      !(
        messages?.length &&
        format?.json_schema?.name &&
        format.json_schema.schema
      ) &&
        refusal(
          400,
          'invalid_request_error',
          'Send messages and a named schema.',
        ),
    ].find(Boolean);
    if (error) {
      return response.status(error.code).json({error});
    }
    const input = finderInputSchema.parse(JSON.parse(messages.at(-1).content));
    const content = JSON.stringify({picks: samplePicks(input)});
    return response.json({
      object: 'chat.completion',
      model,
      choices: [
        {
          index: 0,
          message: {role: 'assistant', content},
          finish_reason: 'stop',
        },
      ],
    });
  });
}
