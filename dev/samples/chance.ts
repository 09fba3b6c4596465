import {randomLcg} from 'd3-random';
import {hashOf} from '../../functions/Helpers/hashHelper';

/** Chance that repeats for the same seed, so that samples look the same on each run. */
export function createChance(seed: string) {
  const next = randomLcg(parseInt(hashOf(seed).slice(0, 8), 16) / 2 ** 32);
  return {
    next,
    between: (low: number, high: number) => low + next() * (high - low),
    pick: <T>(choices: readonly T[]) =>
      choices[Math.floor(next() * choices.length)] as T,
  };
}
