import fc from 'fast-check';
import {runCleanUps} from './cleanUp';

fc.configureGlobal({
  seed: Number(process.env.PROPERTY_SEED ?? 1905),
  numRuns: 200,
});

afterAll(runCleanUps);
