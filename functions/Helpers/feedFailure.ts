import type {FeedProblem} from '../../types/news';

/** Why one feed gave nothing. The message is for the operator, and the problem has words for readers. */
export class FeedFailure extends Error {
  readonly problem: FeedProblem;
  /** The Retry-After header, as it was sent. */
  readonly retryAfter?: string;

  constructor(problem: FeedProblem, message: string, retryAfter?: string) {
    super(message);
    this.problem = problem;
    this.retryAfter = retryAfter;
  }
}
