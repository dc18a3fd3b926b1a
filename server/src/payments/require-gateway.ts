import type { PaymentMethod } from '@freguesia/core/order-states';
import type { AppContext } from '../context';
import type { Gateways } from '../gateways/gateways';
import { ApiError } from '../http/errors';

export function requirePaymentGateway<Method extends PaymentMethod>(
  context: AppContext,
  method: Method,
): NonNullable<Gateways[Method]> {
  const gateway = context.gateways[method];
  if (!gateway) throw new ApiError('payment_method_unavailable', `Payment by ${method} is not offered`);
  return gateway;
}
