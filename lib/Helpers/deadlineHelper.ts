import {Failure, type FailureReason} from '../../types/failure';

/** Rejects when the work is late. The work itself is not stopped. */
export function withDeadline<T>(
  work: Promise<T>,
  deadlineMs: number,
  reason: FailureReason = 'common/unreachable',
): Promise<T> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Failure(reason)), deadlineMs);
    work.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
