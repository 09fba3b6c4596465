import {randomUUID} from 'node:crypto';
import {json, Router} from 'express';
import type {PushMessage} from '../../types/push';

/** Holds each device's messages until the device collects them. */
export function createPushStandIn() {
  const waiting = new Map<string, PushMessage[]>();
  return Router()
    .post('/devices', (_request, response) => {
      const token = randomUUID();
      waiting.set(token, []);
      response.json(token);
    })
    .post('/devices/:token/collect', ({params}, response) =>
      response.json(waiting.get(params.token)?.splice(0) ?? []),
    )
    .delete('/devices/:token', ({params}, response) => {
      waiting.delete(params.token);
      response.sendStatus(204);
    })
    .post('/messages', json(), ({body}, response) => {
      body.tokens.forEach((token: string) =>
        waiting.get(token)?.push(body.message),
      );
      response.sendStatus(204);
    });
}
