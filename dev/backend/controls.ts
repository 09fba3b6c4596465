import {Router} from 'express';
import type {ServerContext} from '../../functions/context';
import {jobs} from '../../functions/endpoints';
import type {ReceivedMail} from '../receivedMail';

/** What the dev panel and the browser tests ask of the backend. */
export function createControls(context: ServerContext, inbox: ReceivedMail[]) {
  return Router()
    .get('/mail', (_request, response) => response.json(inbox))
    .get('/jobs', (_request, response) =>
      response.json(jobs.map(job => job.name)),
    )
    .post('/jobs/:name', async (request, response) => {
      const job = jobs.find(({name}) => name === request.params.name);
      if (!job) {
        return response.status(404).json('No such job.');
      }
      return job.run(context).then(
        summary => response.json(summary ?? null),
        (error: Error) => response.status(500).json(error.message),
      );
    });
}
