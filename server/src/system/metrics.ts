import { Histogram, Registry } from 'prom-client';
import { definePerServer } from '../context';

export const getMetrics = definePerServer(() => {
  const registry = new Registry();
  const requestDuration = new Histogram({
    name: 'http_request_duration_seconds',
    help: 'Time to answer a request',
    labelNames: ['method', 'route', 'status'],
    buckets: [0.005, 0.025, 0.1, 0.5, 2.5],
    registers: [registry],
  });
  return { registry, requestDuration };
});
