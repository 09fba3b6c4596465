import type {ServerContext} from '../../functions/context';
import {askFinder} from '../../functions/Services/finderService';
import {DAY} from '../../lib/Helpers/timeHelper';
import {HOST} from '../addresses';
import {TEST_LOGINS} from '../logins';

const PAST_QUERIES = {
  2: {
    style: 'A rugged travel watch that I can also swim with',
    budget: {max: 5000},
    complications: ['gmt'],
  },
  9: {
    style: 'Something slim and elegant for a wedding',
    budget: {min: 2000, max: 10000},
    bracelet: 'leather',
  },
  23: {complications: ['chronograph'], dialColour: 'white'},
};

/** Gives the collector a finder history, by asking the stand-in model as if days ago. */
export async function loadSampleFinderHistory(context: ServerContext) {
  await Promise.all(
    Object.entries(PAST_QUERIES).map(([daysAgo, input]) =>
      askFinder.run(
        {...context, now: () => context.now() - Number(daysAgo) * DAY},
        {uid: TEST_LOGINS.collector.uid, address: HOST},
        {queryId: `sample${daysAgo}`, input},
      ),
    ),
  );
}
