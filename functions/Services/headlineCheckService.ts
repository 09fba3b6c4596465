import {catalogue} from '../../data/catalogue';
import {createDayReader} from '../Helpers/cellHelper';
import {createHeadlineTagger} from '../Helpers/headlineTagHelper';
import {assignStories} from '../Helpers/storyHelper';
import {parseTable} from '../Helpers/tableHelper';

const WEEKDAY = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*,?\s+/i;
const TIME = /(?<=[T\s])\d{1,2}:\d\d.*$/;
const ZONE = /(Z|[A-Z]T|UTC|[-+]\d\d:?\d\d)$/;

/** A time with no zone is taken as UTC, so that a file reads the same everywhere. */
function createInstantReader(column: string[]) {
  const readDay = createDayReader(
    column.map(cell => cell.replace(WEEKDAY, '')),
  );
  return (cell: string) => {
    const time = cell.match(TIME)?.[0] ?? '00:00';
    const instant = Date.parse(
      `${readDay(cell.replace(WEEKDAY, ''))} ${time}${
        ZONE.test(time) ? '' : ' UTC'
      }`,
    );
    if (Number.isNaN(instant)) {
      throw new Error(`"${time}" is not a time`);
    }
    return instant;
  };
}

function readHeadlines(text: string) {
  const rows = parseTable(text, {
    columns: {
      source: ['publication'],
      publishedAt: ['published', 'date'],
      title: ['headline'],
      type: [],
    },
    required: ['source', 'publishedAt', 'title'],
  });
  const readInstant = createInstantReader(
    rows.map(({cells}) => cells.publishedAt),
  );
  return rows.map(
    ({line, cells: {source, publishedAt, title, type}, problem}) => {
      try {
        if (problem) {
          throw new Error(problem);
        }
        return {
          sourceId: source.toLowerCase(),
          title,
          type: type.toLowerCase(),
          publishedAt: readInstant(publishedAt),
        };
      } catch (error) {
        throw new Error(`Line ${line}: ${(error as Error).message}.`);
      }
    },
  );
}

/** Tags and groups a table of headlines as ingestion would, with the bundled catalogue. */
export function checkHeadlines(text: string) {
  const tag = createHeadlineTagger(catalogue);
  const brandNames = new Map(catalogue.brands.map(({id, name}) => [id, name]));
  const items = readHeadlines(text).map((headline, row) => ({
    ...headline,
    ...tag(headline.title),
    id: `story-${row + 1}`,
  }));
  const stories = assignStories(items, [], catalogue);
  return items.map(({id, title, brandIds, referenceIds}) => ({
    title,
    brands: brandIds.map(brandId => brandNames.get(brandId)),
    references: referenceIds,
    story: stories.get(id),
  }));
}
