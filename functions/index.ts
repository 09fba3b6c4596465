import {defineJsonSecret, defineString} from 'firebase-functions/params';
import {createFunctions} from './createFunctions';
import {releaseParts} from './parts';

// One JSON secret, because each secret that a function names must exist, and most keys are optional.
const secrets = defineJsonSecret<Record<string, string>>('DIALTIDE_SECRETS');
const region = defineString('FUNCTIONS_REGION', {default: 'us-central1'});

module.exports = createFunctions({
  ...releaseParts,
  readSettings: () => ({...process.env, ...secrets.value()}),
  options: {region, secrets: [secrets]},
});
