import { type ChildProcess, fork } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import type { Readable } from 'node:stream';
import { setTimeout as sleep } from 'node:timers/promises';
import { ApiClient, type Reply } from '../../dev/server/api-client';
import { findFreePort } from '../../dev/server/free-port';
import type { StandIns } from '../../dev/server/stand-ins/start-stand-ins';

const SERVER_COUNT = 2;
const RETRY_DELAY_MS = 50;
const REQUEST_TIMEOUT_MS = 120_000;
export const PROVIDER_TIMEOUT_MS = 1000;

export interface ApiRequest {
  method: string;
  path: string;
  body?: unknown;
  idempotencyKey?: string;
}

/** Server processes on one database, and a client that spreads requests over them. */
export class ServerCluster {
  killCount = 0;
  retryCount = 0;
  /** Replies with status 500, and processes that exited by themselves. */
  readonly crashes: string[] = [];
  readonly loggedErrorCounts = new Map<string, number>();
  private readonly processesByPort = new Map<number, ChildProcess>();
  private readonly ports: number[] = [];
  private clockOffsetMs = 0;
  private requestCount = 0;
  private isStopped = false;

  constructor(
    private readonly bundlePath: string,
    private readonly databaseUrl: string,
    private readonly standIns: StandIns,
  ) {}

  async start() {
    while (this.ports.length < SERVER_COUNT) this.ports.push(await findFreePort());
    await Promise.all(this.ports.map((port) => this.startProcess(port)));
  }

  async stop() {
    this.isStopped = true;
    await Promise.all(this.ports.map((port) => this.killProcess(port)));
  }

  /** Alternates between the servers, whether they are up or not. */
  getNextUrl() {
    this.requestCount += 1;
    return `http://127.0.0.1:${this.ports[this.requestCount % SERVER_COUNT]}`;
  }

  /** Moves the stand-ins' clock and every server's. */
  advanceClock(durationMs: number) {
    this.clockOffsetMs += durationMs;
    void this.standIns.clock.advance(durationMs);
    // The callback takes the error of a channel that a kill has closed.
    for (const child of this.processesByPort.values()) child.send(this.clockOffsetMs, () => undefined);
  }

  async killAndRestartServer() {
    const port = Number(this.ports[this.killCount % SERVER_COUNT]);
    this.killCount += 1;
    await this.killProcess(port);
    if (!this.isStopped) await this.startProcess(port);
  }

  /** Like the app, repeats a request until it has a definite reply. */
  async sendRequest(token: string, { method, path, body, idempotencyKey }: ApiRequest): Promise<Reply> {
    const headers: Record<string, string> = idempotencyKey ? { 'idempotency-key': idempotencyKey } : {};
    const deadline = performance.now() + REQUEST_TIMEOUT_MS;
    while (!this.isStopped && performance.now() < deadline) {
      const api = new ApiClient(this.getNextUrl(), token);
      const reply = await api.request(method, path, body, headers).catch(() => null);
      if (reply && reply.status < 500) return reply;
      if (reply?.status === 500) this.crashes.push(`${method} ${path} returned 500`);
      this.retryCount += 1;
      await sleep(RETRY_DELAY_MS);
    }
    throw new Error(`${method} ${path} got no definite reply in ${REQUEST_TIMEOUT_MS} ms`);
  }

  private async startProcess(port: number) {
    const child = fork(this.bundlePath, {
      execArgv: [],
      stdio: ['ignore', 'pipe', 'inherit', 'ipc'],
      env: {
        // The caller's own provider settings must not mix with the stand-ins'.
        ...Object.fromEntries(Object.entries(process.env).filter(([name]) => !/^(PIX|CARD)_/.test(name))),
        ...this.standIns.environment,
        DATABASE_URL: this.databaseUrl,
        PORT: String(port),
        CLOCK_OFFSET_MS: String(this.clockOffsetMs),
        PIX_TIMEOUT_MS: String(PROVIDER_TIMEOUT_MS),
        CARD_TIMEOUT_MS: String(PROVIDER_TIMEOUT_MS),
      },
    });
    this.processesByPort.set(port, child);
    createInterface(child.stdout as Readable).on('line', (line) => this.countLoggedError(line));
    const exit = once(child, 'exit').then(([exitCode, signal]) => {
      if (!child.killed) this.crashes.push(`The server on port ${port} exited with ${exitCode ?? signal}`);
    });
    await Promise.race([once(child, 'message'), exit]);
    if (child.exitCode !== null) throw new Error(`The server on port ${port} exited before listening`);
  }

  private async killProcess(port: number) {
    const child = this.processesByPort.get(port);
    if (child?.kill('SIGKILL')) await once(child, 'exit');
  }

  private countLoggedError(logLine: string) {
    const { msg, err } = JSON.parse(logLine);
    const key = `${msg}: ${err?.message}`.replace(/[0-9a-f-]{30,}/g, ':id');
    this.loggedErrorCounts.set(key, (this.loggedErrorCounts.get(key) ?? 0) + 1);
  }
}
