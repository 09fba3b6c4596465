import {portsAt} from '../addresses';

export const ports = portsAt(Number(window.location.port) - portsAt(0).preview);
