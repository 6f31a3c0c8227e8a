import { describe, expect, onTestFinished, test } from 'vitest';

import { apiClient } from '../../../../../dev/apiClient';
import { refusal, sharedTestServer, startTestServer } from '../../../../../test/support/testServer';
import { ADMIN_EMAIL } from '../../../../../test/support/world';

const world = sharedTestServer();
const DAY = 86_400;

const signIn = (email, code) => refusal(world.visitor.auth.signIn({ body: { email, code } }));
const otherThan = (code) => (code === '000000' ? '111111' : '000000');

async function invite(email) {
  const shop = await world.openShop();
  await shop.admin.api.members.invite({ id: shop.id, body: { email, role: 'operator' } });
  return email;
}

describe('codes', () => {
  test('the first admin signs in however the address and code are typed, with no name yet', async () => {
    const code = await world.readCode(ADMIN_EMAIL, () =>
      world.visitor.auth.requestCode({ body: { email: '  Ada@Example.COM ' } }),
    );
    const { user } = await signIn(
      'ADA@example.com ',
      ` ${code.slice(0, 3)}\u00a0${code.slice(3)} `,
    );
    expect(user).toMatchObject({ email: ADMIN_EMAIL, isSuperAdmin: true, displayName: '' });
  });

  test('a code works once, even when tried twice at the same moment', async () => {
    const email = await invite('once@example.com');
    const code = await world.readCode(email);
    const answers = await Promise.all([signIn(email, code), signIn(email, code)]);
    expect(answers.map((answer) => answer.status ?? 200).sort()).toEqual([200, 401]);
  });

  test.each([
    [4, undefined],
    [5, 401],
  ])('after %i wrong tries the right code gets %s', async (tries, status) => {
    const email = await invite(`tries${tries}@example.com`);
    const code = await world.readCode(email);
    await Promise.all(Array.from({ length: tries }, () => signIn(email, otherThan(code))));
    expect((await signIn(email, code)).status).toBe(status);
  });

  test.each([
    [599, undefined],
    [600, 401],
  ])('after %i seconds a code gets %s', async (seconds, status) => {
    const email = await invite(`wait${seconds}@example.com`);
    const code = await world.readCode(email);
    await world.advance(seconds);
    expect((await signIn(email, code)).status).toBe(status);
  });

  test('a stranger gets the same answers as a member, and no mail', async () => {
    const member = await invite('member@example.com');
    const wrong = otherThan(await world.readCode(member));
    await world.visitor.auth.requestCode({ body: { email: 'stranger@example.com' } });
    await world.settle();
    expect(world.smtp.sentTo('stranger@example.com')).toEqual([]);
    expect(await signIn('stranger@example.com', wrong)).toEqual(await signIn(member, wrong));
  });

  test('asking and guessing are rate-limited', async () => {
    const ask = () =>
      fetch(`${world.url}/auth/code`, { method: 'POST', body: '{"email":"eager@example.com"}' });
    for (let i = 0; i < 10; i++) expect((await ask()).status).toBe(204);
    const refused = await ask();
    expect(refused.status).toBe(429);
    expect(Number(refused.headers.get('retry-after'))).toBeGreaterThan(0);

    for (let i = 0; i < 20; i++) await signIn('eager@example.com', '123456');
    expect((await signIn('eager@example.com', '123456')).code).toBe('too_fast');
  });

  test('a failure to send is logged with its cause, and the code goes out once mail is back', async () => {
    const email = await invite('patient@example.com');
    await world.settle();
    const code = await world.readCode(email, async () => {
      world.smtp.isDown = true;
      await world.visitor.auth.requestCode({ body: { email } });
      await world.settle();
      world.smtp.isDown = false;
      await world.advance(2);
    });
    expect(world.logs.join()).toContain('Out of service');
    expect((await signIn(email, code)).user.email).toBe(email);
  });
});

describe('sessions', () => {
  test('tokens and API keys are stored hashed', async () => {
    const shop = await world.openShop();
    const stored = JSON.stringify(await world.database.rows('select * from sessions, api_keys'));
    expect(stored).toContain('token_hash');
    expect(stored).not.toContain(shop.admin.token);
    expect(stored).not.toContain(shop.apiKey);
  });

  test('signing out ends the session and its socket', async () => {
    const sam = await (await world.openShop()).hire('Sam');
    const { socket } = await world.listen(sam);
    await sam.api.auth.signOut();
    expect((await refusal(sam.api.auth.me())).status).toBe(401);
    await expect.poll(() => socket.connected).toBe(false);
    await expect(world.listen(sam)).rejects.toThrow('unauthenticated');
  });

  test('an API key is not a session, nor a session an API key', async () => {
    const shop = await world.openShop();
    expect((await refusal(apiClient(world.url, shop.apiKey).auth.me())).status).toBe(401);
    expect((await refusal(shop.admin.api.platform.getProject())).status).toBe(401);
  });

  test('a session lasts 30 days from its last use', async () => {
    const own = await startTestServer();
    onTestFinished(() => own.end());
    const { api } = await own.admin();
    for (let month = 0; month < 2; month++) {
      await own.advance(29 * DAY);
      expect((await api.auth.me()).displayName).toBe('Ada');
    }
    await own.advance(30 * DAY);
    expect((await refusal(api.auth.me())).status).toBe(401);
  });
});
