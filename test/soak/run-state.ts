import type { Json } from '../../dev/server/api-client';
import type { StandIns } from '../../dev/server/stand-ins/start-stand-ins';
import type { Fixtures, SoakCustomer, SoakShop } from './fixtures';
import type { Random } from './random';
import type { ApiRequest, ServerCluster } from './server-cluster';

const DOUBLE_TAP_PROBABILITY = 0.15;

/** What the clients were told about one order. The final state is checked against this, not the reverse. */
export interface OrderRecord {
  /** The reply to its placement. */
  order: Json;
  customer: SoakCustomer;
  shop: SoakShop;
  acknowledgedStatuses: Set<string>;
  /** The line of which one unit was removed as missing. */
  removedLine?: Json;
  operatorRefundCents: number;
}

export interface SoakRun {
  cluster: ServerCluster;
  standIns: StandIns;
  fixtures: Fixtures;
  slots: Date[];
  records: OrderRecord[];
  /** Placement refusals by error code. */
  refusalCounts: Record<string, number>;
  isTemporaryStaffRemoved: boolean;
  /** Replies that the API must never give. */
  unexpectedReplies: string[];
}

/** Sends `request`, sometimes twice at once. Returns the successful reply, if there is one. */
export async function sendWithDuplicates(run: SoakRun, random: Random, token: string, request: ApiRequest) {
  const [reply, secondReply] = await Promise.all([
    run.cluster.sendRequest(token, request),
    random.nextBoolean(DOUBLE_TAP_PROBABILITY) ? run.cluster.sendRequest(token, request) : null,
  ]);
  if (!secondReply || secondReply.status >= 300) return reply;
  if (reply.status < 300 && ['id', 'code', 'url'].some((key) => reply.body[key] !== secondReply.body[key]))
    run.unexpectedReplies.push(
      `${request.method} ${request.path} gave two different results to duplicate requests`,
    );
  return secondReply;
}

export function getProvider({ standIns }: Pick<SoakRun, 'standIns'>, order: Json) {
  return order.paymentMethod === 'pix' ? standIns.bank : standIns.cardGateway;
}
