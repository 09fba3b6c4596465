import {readFileSync} from 'node:fs';
import config from '../../firestore.indexes.json';
import {QUERY_LOG} from '../support/firestoreUsage';
import {isIndexed} from '../support/indexCoverage';

test('every query that the suites sent has its index', () => {
  const queries = [...new Set(readFileSync(QUERY_LOG, 'utf8').split('\n'))]
    .filter(Boolean)
    .map(line => JSON.parse(line));
  expect(queries).not.toHaveLength(0);
  const unindexed = queries
    .filter(query => !isIndexed(query, config))
    .map(query =>
      JSON.stringify(query, (key, value) =>
        key === 'value' ? undefined : value,
      ),
    );
  expect([...new Set(unindexed)]).toEqual([]);
});

describe('the index check', () => {
  const where = {fieldFilter: {field: {fieldPath: 'kind'}, op: 'EQUAL'}};
  const orderBy = [{field: {fieldPath: 'at'}, direction: 'DESCENDING'}];
  const from = [{collectionId: 'things'}];
  const none = {indexes: [], fieldOverrides: []};
  const withOrder = order => ({
    ...none,
    indexes: [
      {
        collectionGroup: 'things',
        queryScope: 'COLLECTION',
        fields: [
          {fieldPath: 'kind', order: 'ASCENDING'},
          {fieldPath: 'at', order},
        ],
      },
    ],
  });

  test('wants a composite index, in the right direction, for a filter with an order', () => {
    expect(
      [none, withOrder('ASCENDING'), withOrder('DESCENDING')].map(indexes =>
        isIndexed({from, where, orderBy}, indexes),
      ),
    ).toEqual([false, false, true]);
  });

  test('knows that one field is indexed, unless it is exempt or spans a collection group', () => {
    expect(isIndexed({from, where}, none)).toBe(true);
    expect(
      isIndexed(
        {from, where},
        {
          ...none,
          fieldOverrides: [
            {collectionGroup: 'things', fieldPath: '*', indexes: []},
          ],
        },
      ),
    ).toBe(false);
    expect(
      isIndexed({from: [{...from[0], allDescendants: true}], where}, none),
    ).toBe(false);
  });
});
