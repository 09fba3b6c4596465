import {httpsCallable, type Functions} from 'firebase/functions';
import {z} from 'zod/v3';
import type {CallContract} from '../../types/callable';
import {Failure, type FailureReason} from '../../types/failure';
import {withDeadline} from '../Helpers/deadlineHelper';
import {SECOND} from '../Helpers/timeHelper';

// Long enough for a function's cold start.
const DEADLINE_MS = 20 * SECOND;

const refusalSchema = z.object({
  details: z.object({
    reason: z.custom<FailureReason>(value => typeof value === 'string'),
  }),
});

export async function call<
  Input extends z.ZodTypeAny,
  Output extends z.ZodTypeAny,
>(
  functions: Functions,
  contract: CallContract<Input, Output>,
  input: z.input<Input>,
): Promise<z.output<Output>> {
  const timeout = contract.deadlineMs ?? DEADLINE_MS;
  // The SDK would send an undefined field as null, which an optional field refuses.
  const request = httpsCallable(functions, contract.name, {timeout})(
    JSON.parse(JSON.stringify(input)),
  );
  // The SDK's own timeout does not cover fetching the member's token.
  const {data} = await withDeadline(request, timeout).catch(
    (error: unknown) => {
      throw new Failure(
        refusalSchema.safeParse(error).data?.details.reason ??
          'common/unreachable',
      );
    },
  );
  return contract.output.parse(data);
}
