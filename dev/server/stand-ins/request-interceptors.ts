import { parseJson } from '@freguesia/server/gateways/http-client';
import type { HttpBindings } from '@hono/node-server';
import type { Context, MiddlewareHandler } from 'hono';

export type Operation =
  | 'createToken'
  | 'createCharge'
  | 'getCharge'
  | 'closeCharge'
  | 'createRefund'
  | 'getRefund'
  | 'registerWebhook';

export interface InterceptedRequest {
  operation: Operation;
  /** Whether the request has taken effect yet. */
  phase: 'before' | 'after';
  chargeId: string | undefined;
  method: string;
  url: string;
  headers: Record<string, string>;
  /** Undefined unless the body is JSON. */
  body: unknown;
  /** Set in the `after` phase. */
  response?: { status: number; body: unknown };
}

/** `drop` closes the connection without a response. */
export type Fault = 'drop' | { status: number; retryAfterSeconds?: number; body?: string };

/** May wait, to pause the request, and may return a fault, to replace the response. */
export type Interceptor = (request: InterceptedRequest) => Fault | undefined | Promise<Fault | undefined>;

export interface RequestFilter {
  operation?: Operation;
  chargeId?: string;
  /** Defaults to `before`. */
  phase?: InterceptedRequest['phase'];
}

export interface PausedRequest {
  /** Resolves when a matching request is paused. */
  reached: Promise<void>;
  resume(fault?: Fault): void;
}

type NodeContext = Context<{ Bindings: HttpBindings }>;

/** Lets a test observe, pause or fail the requests that a stand-in receives. */
export class RequestInterceptors {
  private readonly interceptors = new Set<Interceptor>();

  /** Calls `interceptor` before and after every request. Returns a function that removes it. */
  intercept(interceptor: Interceptor): () => void {
    this.interceptors.add(interceptor);
    return () => this.interceptors.delete(interceptor);
  }

  /** Fails every matching request until the returned function is called. */
  failAll(filter: RequestFilter, fault: Fault): () => void {
    return this.intercept((request) => (matchesFilter(request, filter) ? fault : undefined));
  }

  failNext(filter: RequestFilter, fault: Fault): void {
    this.interceptNext(filter, () => fault);
  }

  pauseNext(filter: RequestFilter): PausedRequest {
    let resume: PausedRequest['resume'];
    const resumed = new Promise<Fault | undefined>((resolve) => (resume = resolve));
    const reached = new Promise<void>((resolve) => {
      this.interceptNext(filter, () => {
        resolve();
        return resumed;
      });
    });
    return { reached, resume: (fault) => resume(fault) };
  }

  clear(): void {
    this.interceptors.clear();
  }

  createMiddleware(
    operation: Operation,
    getChargeId?: (params: Record<string, string>, body: unknown) => string | undefined,
  ): MiddlewareHandler {
    return async (context, next) => {
      if (this.interceptors.size === 0) return next();
      const { req } = context;
      const body = parseJson(await req.text());
      const chargeId = getChargeId?.(req.param(), body);
      const request = { operation, chargeId, method: req.method, url: req.url, headers: req.header(), body };

      const earlyFault = await this.findFault({ ...request, phase: 'before' });
      if (earlyFault) return applyFault(context, earlyFault);
      await next();
      const response = { status: context.res.status, body: parseJson(await context.res.clone().text()) };
      const lateFault = await this.findFault({ ...request, phase: 'after', response });
      if (lateFault) context.res = applyFault(context, lateFault);
    };
  }

  private interceptNext(filter: RequestFilter, interceptor: Interceptor): void {
    const remove = this.intercept((request) => {
      if (!matchesFilter(request, filter)) return undefined;
      remove();
      return interceptor(request);
    });
  }

  private async findFault(request: InterceptedRequest): Promise<Fault | undefined> {
    for (const interceptor of this.interceptors) {
      const fault = await interceptor(request);
      if (fault) return fault;
    }
    return undefined;
  }
}

function matchesFilter(
  request: InterceptedRequest,
  { operation, chargeId, phase = 'before' }: RequestFilter,
): boolean {
  return (
    request.phase === phase &&
    (operation === undefined || request.operation === operation) &&
    (chargeId === undefined || request.chargeId === chargeId)
  );
}

function applyFault(context: NodeContext, fault: Fault): Response {
  if (fault === 'drop') {
    context.env.outgoing.destroy();
    return new Response(null);
  }
  const headers = new Headers();
  if (fault.retryAfterSeconds !== undefined) headers.set('retry-after', String(fault.retryAfterSeconds));
  return new Response(fault.body ?? '{"code":"injected_fault"}', { status: fault.status, headers });
}
