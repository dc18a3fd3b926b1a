import { sql } from 'drizzle-orm';
import {
  FULFILMENT_MODES,
  type FulfilmentMode,
  listTransitions,
  ORDER_ACTORS,
  ORDER_STATUSES,
  type OrderActor,
  type OrderStatus,
} from '@freguesia/core/order-states';
import type { AuditCheck } from './audit-check';

interface HistoryPath {
  mode: FulfilmentMode;
  /** The last of `statuses`. */
  status: OrderStatus;
  statuses: OrderStatus[];
  actors: OrderActor[];
}

/** `path` and every extension of it that the state table allows. */
function listLegalPaths(path: HistoryPath): HistoryPath[] {
  const longerPaths = ORDER_ACTORS.flatMap((actor) =>
    listTransitions(path, actor).map(({ to }) => ({
      mode: path.mode,
      status: to,
      statuses: [...path.statuses, to],
      actors: [...path.actors, actor],
    })),
  );
  return [path, ...longerPaths.flatMap(listLegalPaths)];
}

const LEGAL_PATHS = FULFILMENT_MODES.flatMap((mode) =>
  listLegalPaths({ mode, status: 'pending_payment', statuses: ['pending_payment'], actors: ['customer'] }),
);

const historyStatuses = sql`jsonb_path_query_array(o.status_history, '$[*].status')`;

export const historyChecks: AuditCheck[] = [
  {
    name: 'histories',
    description: "Each order's history is a legal path, by the right actors, that ends in its status",
    violations: sql`
      select o.id from orders o
      where (o.mode, o.status, ${historyStatuses}, jsonb_path_query_array(o.status_history, '$[*].actor')) not in (
          select * from jsonb_to_recordset(${JSON.stringify(LEGAL_PATHS)})
            path (mode text, status text, statuses jsonb, actors jsonb)
        )
        or (o.paid_at is null) <> (o.status in ('pending_payment', 'payment_failed'))
        or (o.completed_at is not null) <> (o.status in ('delivered', 'picked_up'))
        or (
          o.status_history #>> '{2,status}' = 'accepted'
          and (o.status_history #>> '{2,at}')::timestamptz >= o.accept_expires_at
        )`,
  },
  {
    name: 'notifications',
    description: "Each order's customer has one notification for each status after the first",
    violations: sql`
      select o.id from orders o
      join users customer on customer.id = o.customer_id and customer.deletion_requested_at is null
      left join (
        select order_id, user_id, array_agg(kind) as kinds from notifications
        where kind in ${ORDER_STATUSES} group by order_id, user_id
      ) sent on sent.order_id = o.id and sent.user_id = o.customer_id
      where coalesce(cardinality(sent.kinds), 0) <> jsonb_array_length(o.status_history) - 1
        or not to_jsonb(sent.kinds) @> (${historyStatuses} - 0)`,
  },
  {
    name: 'merchant-actors',
    description: "Each order's merchant steps and adjustments were made by its business's owner or staff",
    violations: sql`
      with actions as (
        select o.id, o.business_id, (actor_id #>> '{}')::uuid as user_id
        from orders o, jsonb_path_query(o.status_history, '$[*] ? (@.actor == "merchant").actorUserId') actor_id
        union all
        select o.id, o.business_id, a.actor_user_id from order_adjustments a join orders o on o.id = a.order_id
      )
      select distinct id from actions
      where (business_id, user_id) not in (
        select business_id, user_id from business_members
        union all
        select business_id, user_id from former_members
      )`,
  },
];
