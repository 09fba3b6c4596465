import {range} from 'd3-array';
import {storedAmount} from '../../functions/Helpers/priceSampleHelper';
import type {Day, PricePoint} from '../../types/prices';
import {createChance} from './chance';

interface HistoryShape {
  seed: string;
  lastDay: Day;
  lastUsd: number;
  days: number;
  listings: number;
}

/** An invented daily history that wanders back in time from its last price. */
export function inventHistory({
  seed,
  lastDay,
  lastUsd,
  days,
  listings,
}: HistoryShape): PricePoint[] {
  const {between} = createChance(seed);
  let level = 0;
  let momentum = between(-0.002, 0.002);
  let spread = 0.04;
  return range(days)
    .map(daysBack => {
      const median = lastUsd * Math.exp(level);
      const at = (share: number) => storedAmount(median * (1 + share));
      momentum = 0.97 * momentum + between(-0.0004, 0.0004) - 0.0001 * level;
      level += momentum + between(-0.003, 0.003);
      spread += 0.05 * (0.04 - spread) + between(-0.002, 0.002);
      const sampleCount = Math.round(listings * between(0.9, 1.1));
      const etsy = Math.ceil(sampleCount * 0.1);
      const rakuten = Math.ceil(sampleCount * 0.3);
      return {
        day: lastDay - daysBack,
        medianUsd: at(0),
        lowUsd: at(-spread * between(2, 3)),
        highUsd: at(spread * between(3, 4)),
        lowerQuartileUsd: at(-spread),
        upperQuartileUsd: at(spread * 1.2),
        sampleCount,
        sourceCounts: {ebay: sampleCount - etsy - rakuten, etsy, rakuten},
      };
    })
    .reverse();
}
