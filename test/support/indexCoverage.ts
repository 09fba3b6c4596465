const EQUALITIES = ['EQUAL', 'IN', 'IS_NULL', 'IS_NAN'];
const ARRAY_TESTS = ['ARRAY_CONTAINS', 'ARRAY_CONTAINS_ANY'];

/** A filter as alternatives, each a list of simple filters. Firestore plans each alternative alone. */
function alternativesOf(filter) {
  if (!filter) {
    return [[]];
  }
  if (!filter.compositeFilter) {
    const {field, op} = filter.fieldFilter ?? filter.unaryFilter;
    return [[{path: field.fieldPath, op}]];
  }
  const parts = filter.compositeFilter.filters.map(alternativesOf);
  return filter.compositeFilter.op === 'OR'
    ? parts.flat()
    : parts.reduce(
        (all, part) =>
          all.flatMap(left => part.map(right => [...left, ...right])),
        [[]],
      );
}

/** Entries read "path MODE". An index ends with the document's name, in the last direction before it. */
function withName(entries) {
  const last = entries.at(-1) ?? '';
  return last.startsWith('__name__')
    ? entries
    : [
        ...entries,
        `__name__ ${last.endsWith('DESCENDING') ? 'DESCENDING' : 'ASCENDING'}`,
      ];
}

const entryOf = (path, {order, arrayConfig}) =>
  `${path} ${order ?? arrayConfig}`;
const asFilter = entry => entry.replace(/ (ASC|DESC)ENDING$/, ' EQUAL');

function indexesFor({collectionId, allDescendants}, paths, config) {
  const scope = allDescendants ? 'COLLECTION_GROUP' : 'COLLECTION';
  const isInScope = ({queryScope = 'COLLECTION'}) => queryScope === scope;
  const automatic = [
    {order: 'ASCENDING'},
    {order: 'DESCENDING'},
    {arrayConfig: 'CONTAINS'},
  ];
  const overrides = config.fieldOverrides.filter(
    override => override.collectionGroup === collectionId,
  );
  const overrideOf = path =>
    [path, path.split('.')[0], '*']
      .map(name => overrides.find(override => override.fieldPath === name))
      .find(Boolean);
  const single = paths
    .filter(path => path !== '__name__')
    .flatMap(path =>
      (overrideOf(path)?.indexes ?? automatic)
        .filter(isInScope)
        .map(index => [entryOf(path, index)]),
    );
  const composite = config.indexes
    .filter(index => index.collectionGroup === collectionId && isInScope(index))
    .map(index => index.fields.map(field => entryOf(field.fieldPath, field)));
  return [[], ...single, ...composite].map(withName);
}

/**
 * Whether Firestore can serve a query from these indexes. It may merge several,
 * when each is some of the equality filters followed by the whole ordering.
 */
export function isIndexed({from: [source], where, orderBy = []}, config) {
  return alternativesOf(where).every(alternative => {
    const filters = alternative.filter(({path}) => path !== '__name__');
    const ordered = orderBy.map(order => order.field.fieldPath);
    const isRange = ({op}) => ![...EQUALITIES, ...ARRAY_TESTS].includes(op);
    const ranges = [...new Set(filters.filter(isRange).map(({path}) => path))]
      .filter(path => !ordered.includes(path))
      .sort();
    const ordering = withName([
      ...orderBy.map(order => `${order.field.fieldPath} ${order.direction}`),
      ...ranges.map(
        path => `${path} ${orderBy.at(-1)?.direction ?? 'ASCENDING'}`,
      ),
    ]);
    const wanted = filters
      .filter(filter => !isRange(filter))
      .map(
        ({path, op}) =>
          `${path} ${ARRAY_TESTS.includes(op) ? 'CONTAINS' : 'EQUAL'}`,
      );

    const usable = indexesFor(
      source,
      [...filters.map(({path}) => path), ...ordered],
      config,
    )
      .filter(index => index.slice(-ordering.length).join() === ordering.join())
      .map(index => index.slice(0, -ordering.length).map(asFilter))
      .filter(prefix => prefix.every(entry => wanted.includes(entry)));
    return (
      usable.length > 0 && wanted.every(entry => usable.flat().includes(entry))
    );
  });
}
