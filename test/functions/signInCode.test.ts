import {startSmtpStandIn} from '../../dev/standIns/smtp';
import {
  redeemSignInCode,
  sendSignInCode,
} from '../../functions/Services/signInCodeService';
import {HOUR, MINUTE} from '../../lib/Helpers/timeHelper';
import {createTestContext, newGuest, newMember} from '../support/server';

const email = 'someone@dialtide.test';
let smtp;
let context;

beforeAll(async () => {
  smtp = await startSmtpStandIn();
});
afterAll(() => {
  smtp.close();
});
beforeEach(() => {
  context = createTestContext({settings: {SMTP_URL: smtp.url}});
});

async function sendCode(to = email) {
  await sendSignInCode.run(context, newGuest(), {email: to});
  return smtp.inbox[0].text.match(/\d{6}/)[0];
}

const redeem = (code, to = email) =>
  redeemSignInCode.run(context, newGuest(), {email: to, code});
const uidIn = ({token}) =>
  JSON.parse(Buffer.from(token.split('.')[1], 'base64url')).uid;
const otherThan = code => (code === '000000' ? '000001' : '000000');

test('a code arrives by SMTP, is stored hashed and works once', async () => {
  const code = await sendCode(' Someone@Dialtide.test ');
  expect(smtp.inbox[0].to).toEqual([email]);
  const [stored] = (await context.db.collection('signInCodes').get()).docs;
  expect(Object.values(stored.data())).not.toContain(code);

  expect(uidIn(await redeem(code))).toBe(
    (await context.auth.getUserByEmail(email)).uid,
  );
  await expect(redeem(code)).rejects.toThrow('account/codeExpired');
});

test('a code expires after ten minutes', async () => {
  context.clock.now = Date.now();
  const code = await sendCode();
  context.clock.now += 10 * MINUTE;
  await expect(redeem(code)).rejects.toThrow('account/codeExpired');
});

test('five wrong tries use a code up', async () => {
  const code = await sendCode();
  for (let attempt = 0; attempt < 5; attempt++) {
    await expect(redeem(otherThan(code))).rejects.toThrow('account/codeWrong');
  }
  await expect(redeem(code)).rejects.toThrow('account/codeExpired');
});

test('a member keeps their account, and the answer does not say that it exists', async () => {
  const member = await newMember(context);
  expect(
    await sendSignInCode.run(context, newGuest(), {email: member.email}),
  ).toEqual(await sendSignInCode.run(context, newGuest(), {email}));
  expect(uidIn(await redeem(await sendCode(member.email), member.email))).toBe(
    member.uid,
  );
});

test('a password that a stranger registered on the address does not survive', async () => {
  const planted = await context.auth.createUser({
    email,
    password: 'planted-password',
  });
  expect(uidIn(await redeem(await sendCode()))).not.toBe(planted.uid);
  expect(
    (await context.auth.getUserByEmail(email)).passwordHash,
  ).toBeUndefined();
});

test('an address gets five codes an hour', async () => {
  for (let sent = 0; sent < 5; sent++) {
    await sendCode();
  }
  await expect(sendCode()).rejects.toThrow('common/tooOften');
  context.clock.now = Date.now() + HOUR;
  expect(await sendCode()).toHaveLength(6);
});

test('a caller gets sixty codes an hour, whatever the addresses', async () => {
  const quiet = {...context, mail: {send: async () => {}}};
  const caller = newGuest();
  for (let sent = 0; sent < 60; sent++) {
    await sendSignInCode.run(quiet, caller, {email: `n${sent}@dialtide.test`});
  }
  await expect(sendSignInCode.run(quiet, caller, {email})).rejects.toThrow(
    'common/tooOften',
  );
});

test('an address cannot carry a header or a second recipient', async () => {
  await expect(
    sendCode(`${email}\r\nBcc: other@dialtide.test`),
  ).rejects.toThrow('account/emailFormat');
  await expect(sendCode(`${email}, other@dialtide.test`)).rejects.toThrow(
    'account/emailFormat',
  );
});

test('with no mail server, the member is told and the log names the setting', async () => {
  const log = jest.spyOn(console, 'error').mockImplementation(() => {});
  context = createTestContext({settings: {SMTP_URL: ''}});
  await expect(sendCode()).rejects.toThrow('account/mailFailed');
  expect(log).toHaveBeenCalledWith(
    expect.stringContaining('SMTP_URL is not set'),
  );
  log.mockRestore();
});
