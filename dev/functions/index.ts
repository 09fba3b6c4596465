import {createFunctions} from '../../functions/createFunctions';
import {ports} from '../backend/environment';
import {createLocalParts} from '../backend/localParts';

// The emulator's discovery process does not inherit this.
process.env.METADATA_SERVER_DETECTION = 'none';

module.exports = createFunctions({
  ...createLocalParts(ports),
  readSettings: () => process.env,
});
