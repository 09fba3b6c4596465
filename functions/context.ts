import type {Auth} from 'firebase-admin/auth';
import type {Firestore} from 'firebase-admin/firestore';
import type {z} from 'zod/v3';
import type {CallContract} from '../types/callable';
import {Failure, type FailureReason} from '../types/failure';
import type {MailService} from '../types/mail';
import type {MediaStore} from '../types/media';
import type {PushSender} from '../types/push';
import type {ServerSettings} from '../types/serverSettings';

/** The parts that have no vendor, which an entry point may hand in. */
export interface ServerParts {
  media?: MediaStore;
  push?: PushSender;
}

export interface ServerContext extends ServerParts {
  db: Firestore;
  auth: Auth;
  settings: ServerSettings;
  mail: MailService;
  now(): number;
}

export interface Caller {
  uid: string | null;
  /** The network address, which is all that tells guests apart. */
  address: string;
}

export interface Callable<Output = unknown> {
  name: string;
  deadlineMs?: number;
  run(context: ServerContext, caller: Caller, data: unknown): Promise<Output>;
}

export interface Job {
  name: string;
  /** Cron syntax, in UTC. */
  schedule: string;
  timeoutSeconds?: number;
  /** Resolves to a summary for the log. */
  run(context: ServerContext): Promise<unknown>;
}

/** The handler sees only input that fits the contract. It refuses by throwing a Failure. */
export function defineCallable<
  Input extends z.ZodTypeAny,
  Output extends z.ZodTypeAny,
>(
  contract: CallContract<Input, Output>,
  handle: (
    context: ServerContext,
    caller: Caller,
    input: z.output<Input>,
  ) => Promise<z.input<Output>>,
): Callable<z.input<Output>> {
  return {
    name: contract.name,
    deadlineMs: contract.deadlineMs,
    async run(context, caller, data) {
      const parsed = contract.input.safeParse(data);
      if (!parsed.success) {
        const reason = parsed.error.issues
          .map(issue => issue.message)
          .find((message): message is FailureReason =>
            /^\w+\/\w+$/.test(message),
          );
        throw new Failure(reason ?? 'common/invalid');
      }
      return handle(context, caller, parsed.data);
    },
  };
}
