import type { Legal } from '@freguesia/core/api/config';

export interface ServerSettings {
  databaseUrl: string;
  databasePoolSize: number;
  host: string;
  port: number;
  /** The API's URL as providers and phones reach it, without a trailing slash. */
  publicUrl: string;
  /** The web app's URL, without a trailing slash. */
  appUrl: string;
  /** The directory of the web build to serve under /app; null serves the API only. */
  webRoot: string | null;
  /** The directory of the app-link files to serve under /.well-known; null serves none. */
  wellKnownDirectory: string | null;
  tls: { cert: string; key: string } | null;
  /** Addresses or CIDR ranges whose X-Forwarded-For header is trusted. */
  trustedProxies: string[];
  /** Other origins whose pages may call the API; "*" allows all. */
  corsOrigins: string[];
  commissionBasisPoints: number;
  payoutHoldDays: number;
  /** The most SMS that all processes together send in 24 hours. */
  dailySmsLimit: number;
  mapTileUrl: string | null;
  /** The bearer token for /metrics; null turns the route off. */
  metricsToken: string | null;
  legal: Legal;
}
