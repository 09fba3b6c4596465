import {AppRegistry, NativeModules} from 'react-native';
import {App} from '../../App';
import {name} from '../../app.json';
import {createPhoneParts, phonePersistence} from '../../lib/Compat/phoneParts';
import {portsAt, SUPPORT_EMAIL} from '../addresses';
import {connectEmulatedFirebase} from '../client/emulatedFirebase';
import {createLocalParts} from '../client/localParts';

// The Metro that served this bundle says which copy of the backend to use.
const scriptUrl: string = NativeModules.SourceCode.getConstants().scriptURL;
const ports = portsAt(
  Number(/:(\d+)\//.exec(scriptUrl)?.[1]) - portsAt(0).metro,
);

const runtime = {
  ...createPhoneParts(),
  ...createLocalParts(ports),
  supportEmail: SUPPORT_EMAIL,
  firebase: connectEmulatedFirebase(ports, phonePersistence),
};

const DialtideOnEmulators = () => <App runtime={runtime} />;

AppRegistry.registerComponent(name, () => DialtideOnEmulators);
