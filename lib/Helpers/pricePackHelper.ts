import type {Day, PricePoint} from '../../types/prices';

// Stored rows depend on this order, so a new source goes at the end.
const SOURCE_COLUMNS = ['ebay', 'etsy', 'rakuten'];

type Row = [
  day: Day,
  medianUsd: number,
  sampleCount: number,
  lowUsd: number | null,
  lowerQuartileUsd: number | null,
  upperQuartileUsd: number | null,
  highUsd: number | null,
  sourceCounts: number[],
];

/** JSON rows are a tenth of the size of Firestore's own maps on the wire, and parse natively. */
export function packPoints(points: PricePoint[]): string {
  return JSON.stringify(
    points.map(
      (point): Row => [
        point.day,
        point.medianUsd,
        point.sampleCount,
        point.lowUsd,
        point.lowerQuartileUsd,
        point.upperQuartileUsd,
        point.highUsd,
        SOURCE_COLUMNS.map(source => point.sourceCounts[source] ?? 0),
      ],
    ),
  );
}

export function unpackPoints(packed: string): PricePoint[] {
  return (JSON.parse(packed) as Row[]).map(row => {
    const sourceCounts: PricePoint['sourceCounts'] = {};
    SOURCE_COLUMNS.forEach((source, column) => {
      const count = row[7][column];
      if (count) {
        sourceCounts[source] = count;
      }
    });
    return {
      day: row[0],
      medianUsd: row[1],
      sampleCount: row[2],
      lowUsd: row[3],
      lowerQuartileUsd: row[4],
      upperQuartileUsd: row[5],
      highUsd: row[6],
      sourceCounts,
    };
  });
}

/** Whether there is a point for the day, without unpacking. */
export function holdsDay(packed: string, day: Day): boolean {
  return packed.includes(`[${day},`);
}
