import {
  finderQueriesPath,
  finderQuotaPath,
  quotaResetAt,
} from '../../lib/Helpers/finderHelper';
import {button, expect, field, test} from '../support/acceptance';
import {openApp} from '../support/browser';

test('acceptance check 10: a budget from 5,000 to 3,000 shows an inline error and sends nothing', async ({
  page,
  member,
}) => {
  const sent = [];
  page.on('request', request => {
    if (request.url().endsWith('/askFinder') && request.method() === 'POST') {
      sent.push(request.postDataJSON().data.input.budget);
    }
  });
  await openApp(page, '/finder', {member});
  await button(page, 'Find watches').click();
  await expect(page.getByRole('alert')).toHaveText(/at least one/);
  await field(page, 'Budget min (USD)').fill('5,000');
  await field(page, 'Budget max (USD)').fill('3,000');
  await button(page, 'Find watches').click();
  await expect(page.getByRole('alert')).toHaveText(
    'The maximum can’t be below the minimum.',
  );
  expect(sent).toEqual([]);

  await field(page, 'Budget min (USD)').fill('500');
  await expect(page.getByRole('alert')).toHaveCount(0);
  await button(page, 'Find watches').click();
  await expect(page.getByRole('article')).toHaveCount(4);
  await expect(page.getByRole('article').first().getByRole('link')).toHaveCount(
    3,
  );
  expect(sent).toEqual([{min: 500, max: 3000}]);
});

test('a failed query is retried from history, and the eleventh of a day is told to come back tomorrow', async ({
  page,
  server,
  member,
}) => {
  const now = Date.now();
  await server.db
    .doc(finderQuotaPath(member.uid, now))
    .set({claims: {...Array(9).fill(quotaResetAt(now))}});
  await server.db.collection(finderQueriesPath(member.uid)).add({
    input: {style: 'A diver for pocket money', budget: {max: 5}},
    createdAt: new Date(now),
    status: 'failed',
    recommendations: [],
  });
  await openApp(page, '/finder', {member});
  await expect(page.getByText('1 of 10 searches left today')).toBeVisible();
  await button(page, 'Finder history').click();
  await button(page, /Failed.*pocket money/).click();
  await button(page, 'Retry').click();
  await expect(page.getByText('No live listings right now')).toHaveCount(4);

  await page.goto('/finder');
  await field(page, 'Style').fill('One more');
  await button(page, 'Find watches').click();
  await expect(page.getByRole('alert')).toHaveText(/come back tomorrow/i);
  await expect(field(page, 'Style')).toHaveValue('One more');
});
