/**
 * A failure that has words for the member. The reason `finder/dailyLimit`
 * names the text `errors.dailyLimit` in the `finder` locale file.
 */
export type FailureReason = `${string}/${string}`;

export class Failure extends Error {
  readonly reason: FailureReason;

  constructor(reason: FailureReason) {
    super(reason);
    this.reason = reason;
  }
}

export function reasonOf(error: unknown): FailureReason {
  return error instanceof Failure ? error.reason : 'common/unknown';
}
