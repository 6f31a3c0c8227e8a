import http from 'node:http';
import https from 'node:https';
import { isIP } from 'node:net';

import { RequestFilteringHttpsAgent } from 'request-filtering-agent';

import { SECOND } from '../clock';
import { rootCause } from '../log';

const TIMEOUT_MS = 15 * SECOND;
const MAX_ANSWER_BYTES = 64 * 1024;

export type Reply =
  | { status: number; body: string; retryAfterMs?: number }
  | { status: 'unreachable'; cause: string; retryAfterMs?: undefined };

export function isSuccess({ status }: Reply): boolean {
  return status !== 'unreachable' && status >= 200 && status < 300;
}

function readRetryAfter(header = ''): number | undefined {
  const ms = /^\d+$/.test(header) ? Number(header) * SECOND : Date.parse(header) - Date.now();
  return ms > 0 ? ms : undefined;
}

async function readStart(response: http.IncomingMessage): Promise<string> {
  let body = '';
  try {
    for await (const chunk of response.setEncoding('utf8')) {
      body += chunk as string;
      if (body.length > MAX_ANSWER_BYTES) break;
    }
  } catch {
    // The status is the answer, even when the body behind it breaks off.
  }
  return body;
}

function responseTo(request: http.ClientRequest): Promise<http.IncomingMessage> {
  return new Promise((resolve, reject) => {
    request.on('response', resolve).on('error', reject);
    // After a 101, this is the only event that comes.
    request.on('close', () => reject(new Error('closed without an answer')));
  });
}

/**
 * Posts to addresses that users gave us. Only public HTTPS hosts are reached, judged after DNS,
 * unless the host is listed in ALLOWED_PRIVATE_HOSTS. Redirects are never followed.
 */
export class Outbound {
  private readonly publicOnly = new RequestFilteringHttpsAgent({ keepAlive: true, timeout: 5000 });

  constructor(private readonly allowedPrivateHosts: string[]) {}

  /** What can be said against an address without looking it up. */
  objectionTo(address: string): string | undefined {
    if (!/^https?:/i.test(address) || !URL.canParse(address)) return 'This is not a web address.';
    const url = new URL(address);
    if (this.isListed(url)) return undefined;
    const isPublicName = /\.(?!localhost\.?$)./.test(url.hostname) && !isIP(url.hostname);
    if (url.protocol === 'https:' && isPublicName) return undefined;
    return 'Use HTTPS and a public host name, or list the host in ALLOWED_PRIVATE_HOSTS.';
  }

  async post(
    address: string,
    headers: http.OutgoingHttpHeaders,
    body: string | Buffer,
  ): Promise<Reply> {
    const objection = this.objectionTo(address);
    if (objection) return { status: 'unreachable', cause: objection };

    const url = new URL(address);
    let deadline: NodeJS.Timeout | undefined;
    try {
      const request = (url.protocol === 'https:' ? https : http).request(url, {
        method: 'POST',
        headers: { 'user-agent': 'Shopbell', ...headers },
        agent: this.isListed(url) ? undefined : this.publicOnly,
      });
      deadline = setTimeout(() => request.destroy(new Error('no answer within 15 s')), TIMEOUT_MS);
      const response = await responseTo(request.end(body));
      return {
        status: response.statusCode ?? 0,
        retryAfterMs: readRetryAfter(response.headers['retry-after']),
        body: await readStart(response),
      };
    } catch (error) {
      return { status: 'unreachable', cause: rootCause(error).message };
    } finally {
      clearTimeout(deadline);
    }
  }

  private isListed({ host, hostname }: URL): boolean {
    const names = [host, hostname, hostname.replace(/^\[|\]$/g, '')];
    return names.some((name) => this.allowedPrivateHosts.includes(name));
  }
}
