import {Cron} from 'croner';
import type {Job, ServerContext} from '../../functions/context';
import {jobs} from '../../functions/endpoints';

/** A job that fails says why, and the backend carries on. */
export async function runLogged(job: Job, context: ServerContext) {
  await job
    .run(context)
    .catch((error: Error) => console.error(`${job.name}: ${error.message}`));
}

/** The emulator never fires a schedule. */
export function runOnSchedule(context: ServerContext) {
  return jobs.map(
    job =>
      new Cron(job.schedule, {timezone: 'Etc/UTC', protect: true}, () =>
        runLogged(job, context),
      ),
  );
}
