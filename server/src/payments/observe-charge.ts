import type { AppContext } from '../context';
import { isGatewayError } from '../gateways/gateway-error';
import type { Charge } from '../gateways/payment-gateway';
import { getCircuitBreakers } from './circuit-breaker';
import type { PaymentRow } from './tables';

/** The result of asking a provider about a charge. It shows at least what had happened by `requestedAt`. */
export type ChargeObservation = { requestedAt: Date } & (
  { result: 'found'; charge: Charge } | { result: 'not_found' | 'no_answer'; charge?: undefined }
);

/** Must be called with no transaction open. A timeout or error is `no_answer`, never a decline. */
export async function observeCharge(
  context: AppContext,
  payment: Pick<PaymentRow, 'id' | 'method'>,
  operation: 'getCharge' | 'closeCharge',
): Promise<ChargeObservation> {
  const requestedAt = context.clock.now();
  const gateway = context.gateways[payment.method];
  if (!gateway) return { requestedAt, result: 'no_answer' };

  const circuitBreaker = getCircuitBreakers(context)[payment.method];
  try {
    const charge = await gateway[operation](payment.id);
    circuitBreaker.recordSuccess();
    return { requestedAt, result: 'found', charge };
  } catch (err) {
    if (!isGatewayError(err)) throw err;
    if (err.kind === 'not_found') return { requestedAt, result: 'not_found' };
    circuitBreaker.recordFailure(err, context.clock.now());
    context.logger.warn({ err, paymentId: payment.id }, 'Charge not read');
    return { requestedAt, result: 'no_answer' };
  }
}
