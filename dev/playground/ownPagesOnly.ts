import type { MiddlewareHandler } from 'hono';

import { Refusal } from '../../apps/server/src/core/http/refusals';
import { LOOPBACK } from '../loopback';

/** The playground hands out sign-in codes, so no other site that is open in the browser may call it. */
export const ownPagesOnly: MiddlewareHandler = ({ req }, next) => {
  const { hostname, origin } = new URL(req.url);
  // Another site can point its own name at this machine, and so pass for the same origin.
  const isOwnHost = [LOOPBACK, 'localhost'].includes(hostname);
  const isOwnOrigin = (req.header('origin') ?? origin) === origin;
  const isOwnSite = ['same-origin', 'none'].includes(req.header('sec-fetch-site') ?? 'none');
  if (isOwnHost && isOwnOrigin && isOwnSite) return next();
  throw new Refusal('forbidden', `Open the playground at ${LOOPBACK} or localhost.`);
};
