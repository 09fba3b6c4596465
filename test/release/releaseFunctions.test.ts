import {signInWithCustomToken} from 'firebase/auth';
import {connectFunctionsEmulator, getFunctions} from 'firebase/functions';
import {HOST, originAt, PROJECT_ID, RELEASE_REGION} from '../../dev/addresses';
import {ports} from '../../dev/backend/environment';
import {callables, jobs} from '../../functions/endpoints';
import {call} from '../../lib/Apis/callables';
import {
  createProfileCall,
  redeemCodeCall,
  sendCodeCall,
} from '../../types/account';
import {searchMarketCall} from '../../types/market';
import {createTestClient} from '../support/client';
import {createTestContext} from '../support/server';

const server = createTestContext({projectId: PROJECT_ID});
const readJson = async url => (await fetch(url)).json();

async function connectToRelease() {
  const {app, auth} = await createTestClient(server);
  const functions = getFunctions(app, RELEASE_REGION);
  connectFunctionsEmulator(functions, HOST, ports.functions);
  return {auth, functions};
}

test('the release bundle declares every function, in its region and with its secret', async () => {
  const {backends} = await readJson(`${originAt(ports.functions)}/backends`);
  const declared = backends
    .flatMap(backend => backend.functionTriggers)
    .filter(trigger => trigger.region === RELEASE_REGION);
  expect(
    Object.fromEntries(
      declared.map(trigger => [
        trigger.name,
        trigger.schedule?.schedule ?? 'callable',
      ]),
    ),
  ).toEqual(
    Object.fromEntries(
      [...callables, ...jobs].map(({name, schedule = 'callable'}) => [
        name,
        schedule,
      ]),
    ),
  );
  expect(
    new Set(declared.map(trigger => trigger.secretEnvironmentVariables[0].key)),
  ).toEqual(new Set(['DIALTIDE_SECRETS']));
});

test('it signs a newcomer up by a mailed code, and refuses with reasons', async () => {
  const {auth, functions} = await connectToRelease();
  const handle = `release${Date.now()}`;
  const email = `${handle}@dialtide.test`;
  const profile = {handle, currency: 'CHF', acceptsTerms: true};
  await expect(call(functions, createProfileCall, profile)).rejects.toThrow(
    'common/signInNeeded',
  );

  await call(functions, sendCodeCall, {email});
  const [mail] = await readJson(`${originAt(ports.control)}/mail`);
  const {token} = await call(functions, redeemCodeCall, {
    email,
    code: mail.text.match(/\d{6}/)[0],
  });
  const {user} = await signInWithCustomToken(auth, token);
  await call(functions, createProfileCall, profile);
  expect(
    (await server.db.doc(`profiles/${user.uid}`).get()).get('handle'),
  ).toBe(handle);
});

test('it searches all three marketplaces with the keys in its secret', async () => {
  const {functions} = await connectToRelease();
  const results = await call(functions, searchMarketCall, {
    text: 'Tudor 79030N',
    sort: 'priceDown',
  });
  expect(
    results
      .filter(result => result.listings.length > 0)
      .map(result => result.source),
  ).toEqual(['ebay', 'etsy', 'rakuten']);
});
