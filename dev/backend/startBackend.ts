import {initializeApp} from 'firebase-admin/app';
import {createContext} from '../../functions/createContext';
import {loadSamples} from '../samples/loadSamples';
import {createFeedsStandIn} from '../standIns/feeds';
import {createMarketplacesStandIn} from '../standIns/marketplaces';
import {createMediaStandIn} from '../standIns/media';
import {createModelStandIn} from '../standIns/model';
import {createPushStandIn} from '../standIns/push';
import {createRatesStandIn} from '../standIns/rates';
import {serve} from '../standIns/serve';
import {startSmtpStandIn} from '../standIns/smtp';
import {createControls} from './controls';
import {startEmulators} from './emulators';
import {
  emulatorEnvironment,
  ports,
  runFolder,
  standInSettings,
} from './environment';
import {loadLiveData} from './liveData';
import {readLiveSettings} from './liveSettings';
import {createLocalParts} from './localParts';
import type {BackendOptions} from './options';

/** The emulators and the stand-ins, with sample data loaded. */
export async function startBackend(options: BackendOptions = {}) {
  const settings = options.live
    ? readLiveSettings(options.settings)
    : standInSettings;
  const [smtp] = await Promise.all([
    startSmtpStandIn(ports.smtp),
    serve(createFeedsStandIn(options), ports.feeds),
    serve(createMarketplacesStandIn(options), ports.marketplaces),
    serve(createRatesStandIn(), ports.rates),
    serve(createModelStandIn(), ports.model),
    serve(createMediaStandIn(`${runFolder}/media`), ports.media),
    serve(createPushStandIn(), ports.push),
    startEmulators(settings, options.hasRelease),
  ]);

  Object.assign(process.env, emulatorEnvironment);
  const context = createContext(
    initializeApp({projectId: emulatorEnvironment.GOOGLE_CLOUD_PROJECT}),
    settings,
    createLocalParts(ports),
  );
  await serve(createControls(context, smtp.inbox), ports.control);
  await (options.live ? loadLiveData : loadSamples)(context, options);
  return context;
}
