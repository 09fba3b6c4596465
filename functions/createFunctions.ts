import {initializeApp} from 'firebase-admin/app';
import {info} from 'firebase-functions/logger';
import {
  HttpsError,
  onCall,
  type CallableRequest,
  type FunctionsErrorCode,
} from 'firebase-functions/v2/https';
import {
  onSchedule,
  type ScheduleOptions,
} from 'firebase-functions/v2/scheduler';
import {Failure, type FailureReason} from '../types/failure';
import type {
  Callable,
  Caller,
  Job,
  ServerContext,
  ServerParts,
} from './context';
import {createContext} from './createContext';
import {callables, jobs} from './endpoints';

interface FunctionParts extends ServerParts {
  /** Called on the first request, since secrets cannot be read while deploying. */
  readSettings(): Record<string, unknown>;
  options?: Pick<ScheduleOptions, 'region' | 'secrets'>;
}

const ERROR_CODES: Record<FailureReason, FunctionsErrorCode> = {
  'common/invalid': 'invalid-argument',
  'common/signInNeeded': 'unauthenticated',
  'common/refused': 'permission-denied',
  'common/tooOften': 'resource-exhausted',
};

function callerOf({auth, rawRequest}: CallableRequest): Caller {
  // Google's front end appends the true address; whatever comes before it is the caller's own claim.
  const forwarded = rawRequest
    .get('x-forwarded-for')
    ?.split(',')
    .at(-1)
    ?.trim();
  return {
    uid: auth?.uid ?? null,
    address: forwarded ?? rawRequest.ip ?? 'unknown',
  };
}

export function createFunctions({
  readSettings,
  options,
  ...parts
}: FunctionParts) {
  let context: ServerContext | undefined;
  const getContext = () =>
    (context ??= createContext(initializeApp(), readSettings(), parts));

  const serve = ({run, deadlineMs = 0}: Callable) =>
    onCall(
      {
        ...options,
        memory: '512MiB',
        timeoutSeconds: Math.max(60, Math.ceil(deadlineMs / 1000)),
      },
      async request => {
        try {
          return await run(getContext(), callerOf(request), request.data);
        } catch (error) {
          throw error instanceof Failure
            ? new HttpsError(
                ERROR_CODES[error.reason] ?? 'failed-precondition',
                error.reason,
                {reason: error.reason},
              )
            : error;
        }
      },
    );

  const plan = ({name, schedule, timeoutSeconds = 540, run}: Job) =>
    onSchedule(
      {
        ...options,
        schedule,
        timeZone: 'Etc/UTC',
        timeoutSeconds,
        memory: '1GiB',
        maxInstances: 1,
      },
      async () => info(name, {summary: await run(getContext())}),
    );

  return {
    ...Object.fromEntries(
      callables.map(callable => [callable.name, serve(callable)]),
    ),
    ...Object.fromEntries(jobs.map(job => [job.name, plan(job)])),
  };
}
