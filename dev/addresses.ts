export const PROJECT_ID = 'demo-dialtide';
export const RELEASE_REGION = 'europe-west6';
export const HOST = '127.0.0.1';
export const SUPPORT_EMAIL = 'support@dialtide.test';

const BASE_PORTS = {
  metro: 8081,
  preview: 18000,
  auth: 18001,
  firestore: 18002,
  functions: 18003,
  feeds: 18004,
  marketplaces: 18005,
  media: 18006,
  push: 18007,
  rates: 18008,
  model: 18009,
  smtp: 18010,
  control: 18011,
  firestoreSocket: 18012,
  hub: 18013,
  logging: 18014,
  eventarc: 18015,
  tasks: 18016,
};

export type Ports = typeof BASE_PORTS;

export function portsAt(offset: number): Ports {
  return Object.fromEntries(
    Object.entries(BASE_PORTS).map(([name, port]) => [name, port + offset]),
  ) as Ports;
}

export function originAt(port: number) {
  return `http://${HOST}:${port}`;
}
