import { Hono } from 'hono';
import { validator } from 'hono/validator';
import * as z from 'zod';

import { Refusal } from '../../apps/server/src/core/http/refusals';
import { Refused } from '../apiClient';
import type { Mailbox } from '../mailbox';
import type { Platform } from '../platform/platform';
import { relayMessage, respond } from '../platform/relayMessage';
import { cakeJourney } from '../platform/scriptedAi';
import { ensureSampleBakery } from '../sample/sampleBakery';
import { testNames, testPeople } from '../testPeople';
import { inviteTestOperators, type TestSessions } from '../testSessions';
import { placeOrder, toCustomer } from './customerActions';
import { ownPagesOnly } from './ownPagesOnly';
import { persona } from './persona';
import { viewProject } from './projectView';

interface StandIns {
  mailbox: Mailbox;
  sessions: TestSessions;
  platform: Platform;
}

const ADA_DEMOTED = 'The playground acts as Ada. Sign in as her to make her a super admin again.';

const jsonBody = <Body>(schema: z.ZodType<Body>) =>
  validator('json', (value): Body => {
    const parsed = schema.safeParse(value);
    if (parsed.success) return parsed.data;
    throw new Refusal('bad_input', z.prettifyError(parsed.error));
  });

/** What the public API told a stand-in is what the user needs to read. */
function passOnRefusal(error: Error): never {
  if (!(error instanceof Refused)) throw error;
  throw new Refusal(error.code, error.code === 'forbidden' ? ADA_DEMOTED : error.message);
}

/** What the playground's page calls. */
// eslint-disable-next-line @typescript-eslint/explicit-module-boundary-types -- Hono's client is typed by the inferred routes.
export function playgroundRoutes({ mailbox, sessions, platform }: StandIns) {
  const admin = sessions.Ada;
  return new Hono()
    .basePath('/playground/api')
    .onError(passOnRefusal)
    .use(ownPagesOnly)
    .get('/mails', (http) => http.json(mailbox.mails))
    .post('/codes', jsonBody(z.object({ name: z.enum(testNames) })), async (http) => {
      const { name } = http.req.valid('json');
      // Opening their session gives them a name, which spares the user the first sign-in's question.
      await sessions[name].auth.me();
      const { email } = testPeople[name];
      return http.json({ email, code: await mailbox.fetchCode(email) });
    })
    .post('/bakery', async (http) =>
      http.json({ id: await ensureSampleBakery(sessions, platform) }),
    )
    .get('/projects/:id', async (http) => {
      const { id } = http.req.param();
      return http.json(await viewProject(admin, platform.shop(id), id));
    })
    .post(
      '/projects/:id/messages',
      jsonBody(persona.extend({ text: z.string() })),
      async (http) => {
        const { id } = http.req.param();
        const { text, ...author } = http.req.valid('json');
        const shop = platform.shop(id);
        const customer = await toCustomer(admin, id, author);
        const turn = await relayMessage(shop, customer, { sender: 'customer', text });
        respond(shop, customer, text, turn).catch((err: unknown) =>
          platform.log.error({ err }, 'The stand-in AI could not answer'),
        );
        return http.json(turn);
      },
    )
    .post('/projects/:id/orders', jsonBody(persona), async (http) => {
      const { id } = http.req.param();
      const customer = await toCustomer(admin, id, http.req.valid('json'));
      return http.json(await placeOrder(platform.shop(id), customer));
    })
    .post('/projects/:id/journeys', async (http) =>
      http.json(await platform.shop(http.req.param('id')).api.registerJourney(cakeJourney)),
    )
    .put(
      '/projects/:id/channel',
      jsonBody(persona.extend({ connected: z.boolean() })),
      async (http) => {
        const { id } = http.req.param();
        const { connected, ...user } = http.req.valid('json');
        const { channelId } = await toCustomer(admin, id, user);
        const { api } = platform.shop(id);
        return http.json(await api.setChannelStatus({ id: channelId, body: { connected } }));
      },
    )
    .post('/projects/:id/operators', async (http) => {
      await inviteTestOperators(admin, http.req.param('id'));
      return http.body(null, 204);
    });
}

export type PlaygroundRoutes = ReturnType<typeof playgroundRoutes>;
