import {XMLParser} from 'fast-xml-parser';
import {z} from 'zod/v3';
import {dayFromIso} from '../../lib/Helpers/dayHelper';
import {SECOND} from '../../lib/Helpers/timeHelper';
import {currencySchema} from '../../types/fields';
import {fromEuroRates, type DayRates} from '../Helpers/euroRatesHelper';

const TIMEOUT_MS = 20 * SECOND;

const dayCubeSchema = z.object({
  time: z.string().date(),
  Cube: z
    .array(z.object({currency: currencySchema, rate: z.string()}))
    .default([]),
});
const fileSchema = z.object({
  Envelope: z.object({
    Cube: z.tuple([z.object({Cube: z.array(dayCubeSchema)})]),
  }),
});

/** Reads the European Central Bank's daily or 90-day reference rates. */
export async function fetchEuroRates(url: string): Promise<DayRates[]> {
  const response = await fetch(url, {signal: AbortSignal.timeout(TIMEOUT_MS)});
  if (!response.ok) {
    throw new Error(`RATES_URL answered with status ${response.status}.`);
  }
  const file = fileSchema.safeParse(
    new XMLParser({
      ignoreAttributes: false,
      attributeNamePrefix: '',
      removeNSPrefix: true,
      processEntities: false,
      isArray: name => name === 'Cube',
    }).parse(await response.text()),
  );
  if (!file.success) {
    throw new Error(
      'RATES_URL did not answer with rates in the ECB’s XML format.',
    );
  }
  return file.data.Envelope.Cube[0].Cube.flatMap(
    ({time, Cube: quotes}) =>
      fromEuroRates(
        dayFromIso(time),
        Object.fromEntries(
          quotes
            .map(({currency, rate}) => [currency, Number(rate)] as const)
            .filter(([, rate]) => rate > 0),
        ),
      ) ?? [],
  );
}
