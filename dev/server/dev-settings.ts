import type { ServerSettings } from '@freguesia/server/settings';

/** The settings that dev and test servers start from. */
export function createDevSettings(databaseUrl: string, port: number): ServerSettings {
  const publicUrl = `http://127.0.0.1:${port}`;
  return {
    databaseUrl,
    databasePoolSize: 10,
    host: '127.0.0.1',
    port,
    publicUrl,
    appUrl: `${publicUrl}/app`,
    webRoot: null,
    wellKnownDirectory: null,
    tls: null,
    trustedProxies: [],
    corsOrigins: [],
    commissionBasisPoints: 0,
    payoutHoldDays: 7,
    dailySmsLimit: 1_000_000,
    mapTileUrl: null,
    metricsToken: null,
    legal: {
      operatorName: 'Freguesia (ambiente de desenvolvimento)',
      contact: 'atendimento@freguesia.test',
      terms: 'Texto de exemplo. Em produção, os termos de uso vêm do arquivo indicado em TERMS_FILE.',
      privacyNotice:
        'Texto de exemplo. Em produção, o aviso de privacidade vem do arquivo indicado em PRIVACY_FILE.',
    },
  };
}
