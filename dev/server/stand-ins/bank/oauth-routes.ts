import { parseJson } from '@freguesia/server/gateways/http-client';
import { Hono, type HonoRequest, type MiddlewareHandler } from 'hono';
import { auth as parseBasicAuth } from 'hono/utils/basic-auth';
import { z } from 'zod';
import { createProblem } from './api-pix-resources';
import { TOKEN_LIFETIME_SECONDS, type Bank } from './bank';
import { BANK_ACCOUNT } from './bank-account';

/** How a bank expects client credentials. With `form_without_secret`, the client certificate is the proof. */
export type TokenDialect = 'basic_form' | 'basic_json' | 'form' | 'form_without_secret';

const grantSchema = z.object({
  grant_type: z.literal('client_credentials'),
  scope: z.string(),
  client_id: z.string().optional(),
  client_secret: z.string().optional(),
});

export function createTokenRoute(bank: Bank, dialect: TokenDialect = 'basic_form'): Hono {
  return new Hono().post('/', bank.requests.createMiddleware('createToken'), async (context) => {
    const body = await context.req.text();
    const fields = dialect === 'basic_json' ? parseJson(body) : Object.fromEntries(new URLSearchParams(body));
    const grant = grantSchema.safeParse(fields).data;
    if (!grant) return context.json({ error: 'invalid_request' }, 400);
    if (!hasValidCredentials(context.req, grant, dialect))
      return context.json({ error: 'invalid_client' }, 401);
    return context.json({
      access_token: bank.issueToken(grant.scope.split(' ')),
      token_type: 'Bearer',
      expires_in: TOKEN_LIFETIME_SECONDS,
      scope: grant.scope,
    });
  });
}

/** Requires a bearer token with the read or write scope of `resource`, according to the method. */
export function requireScope(bank: Bank, resource: 'cob' | 'pix' | 'webhook'): MiddlewareHandler {
  return async (context, next) => {
    const scopes = bank.getTokenScopes(context.req.header('authorization')?.replace(/^Bearer /, '') ?? '');
    if (!scopes) return context.json({ error: 'invalid_token' }, 401);
    const scope = `${resource}.${context.req.method === 'GET' ? 'read' : 'write'}`;
    return scopes.includes(scope)
      ? next()
      : createProblem(403, 'AcessoNegado', `The token lacks scope ${scope}.`);
  };
}

function hasValidCredentials(
  request: HonoRequest,
  grant: z.output<typeof grantSchema>,
  dialect: TokenDialect,
): boolean {
  const credentials = dialect.startsWith('basic')
    ? parseBasicAuth(request.raw)
    : { username: grant.client_id, password: grant.client_secret };
  const expectedSecret = dialect === 'form_without_secret' ? undefined : BANK_ACCOUNT.clientSecret;
  return credentials?.username === BANK_ACCOUNT.clientId && credentials.password === expectedSecret;
}
