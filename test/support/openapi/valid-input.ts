import { randomUUID } from 'node:crypto';
import type { Json } from '../../../dev/server/api-client';
import { ALWAYS_OPEN_HOURS, buildAddress, generateEmail, generatePhone, PASSWORD } from '../factories';
import type { FullScenario } from '../full-scenario';
import { PAYOUT_KEY } from '../operator-factories';
import { buildOrder } from '../order-factories';
import type { Operation, OperationInput } from './operations';

/** The scenario's ids, by the path segment or the field that they follow. A new kind of record is added here. */
export function findRecordId(scenario: FullScenario, name: string): string {
  const { shop, customer } = scenario;
  const [group] = shop.item.optionGroups;
  const idsByNames = {
    'businesses businessId favorites': shop.business.id,
    'sections sectionId sectionIds': shop.section.id,
    'items itemId': shop.item.id,
    optionGroups: group.id,
    choices: group.choices[0].id,
    'photos photoId logoPhotoId coverPhotoId': shop.photo.id,
    coupons: shop.coupon.id,
    'staff userId': scenario.member.user.id,
    'invitations invitationId': scenario.invitation.id,
    accounts: customer.user.id,
    'addresses addressId': customer.address.id,
    devices: customer.device.id,
    'orders replacesOrderId card-return': scenario.paidOrder.id,
    orderId: scenario.unreviewedOrder.id,
    reviews: scenario.review.id,
    'author-blocks': scenario.authorBlock.id,
    'notifications throughId': scenario.notification.id,
    refunds: scenario.refund.id,
    'problem-reports': scenario.problemReport.id,
    payouts: scenario.payout.id,
    'payout-batches': scenario.payout.batchId,
  };
  const id = Object.entries(idsByNames).find(([names]) => names.split(' ').includes(name))?.[1];
  if (!id) throw new Error(`No id for "${name}": add it to createFullScenario and findRecordId`);
  return id;
}

/** Values for the fields whose rules JSON Schema does not express. */
function buildNamedValues(): Json {
  return {
    ...buildAddress(),
    phone: generatePhone(),
    email: generateEmail(),
    password: PASSWORD,
    currentPassword: PASSWORD,
    code: '123456',
    hours: ALWAYS_OPEN_HOURS,
    from: '2027-01-01',
    to: '2027-01-31',
    'idempotency-key': randomUUID(),
    file: new File(['name;price\nPizza;10,00'], 'catalog.csv'),
  };
}

/** The fields that rules across several fields require. */
function buildBodyOverrides({ shop, customer }: FullScenario): Json {
  return {
    'POST /orders': buildOrder(shop, { mode: 'delivery', addressId: customer.address.id, totalCents: 4700 }),
    'PATCH /orders/{id}/status': { status: 'accepted' },
    'POST /businesses/{id}/coupons': { percentOff: 10 },
    'PATCH /coupons/{id}': { isActive: false },
    'POST /businesses/{id}/invitations': { email: generateEmail() },
    'PUT /businesses/{id}/payout-key': { ...PAYOUT_KEY, password: PASSWORD },
    'PATCH /businesses/{id}': { name: 'Renamed' },
    'PATCH /items/{id}': { name: 'Renamed' },
  };
}

/** A union stands for its first member, and a nullable type for the type itself. */
export function simplifySchema(schema: Json): Json {
  const member = (schema.anyOf ?? schema.oneOf)?.[0] ?? schema;
  return { ...member, type: [member.type].flat()[0], items: member.items || member.prefixItems?.[0] };
}

/** The smallest valid value of the field `name`. */
export function buildValue(scenario: FullScenario, fieldSchema: Json, name: string): Json {
  const schema = simplifySchema(fieldSchema);
  const knownValue = schema.enum?.[0] ?? buildNamedValues()[name];
  if (knownValue !== undefined) return knownValue;
  if (schema.format === 'uuid') return findRecordId(scenario, name);

  switch (schema.type) {
    case 'object':
      return Object.fromEntries(
        (schema.required ?? []).map((key: string) => [
          key,
          buildValue(scenario, schema.properties[key], key === 'id' ? name : key),
        ]),
      );
    case 'array':
      return [buildValue(scenario, schema.items, name)];
    case 'string':
      return 'Some text';
    case 'boolean':
      return false;
    default:
      return Math.max(schema.minimum ?? 1, 1);
  }
}

export function buildValidInput(scenario: FullScenario, operation: Operation): OperationInput {
  const input: OperationInput = { path: {}, query: {}, header: {} };
  for (const parameter of operation.parameters.filter(({ required }) => required)) {
    const resourceName = new RegExp(`([\\w-]+)(/\\{\\w+\\})*/\\{${parameter.name}\\}`).exec(
      operation.path,
    )?.[1];
    input[parameter.in][parameter.name] = buildValue(
      scenario,
      parameter.schema,
      resourceName ?? parameter.name,
    );
  }
  if (operation.bodySchema) {
    input.body = buildValue(scenario, operation.bodySchema, 'body');
    Object.assign(input.body, buildBodyOverrides(scenario)[operation.name]);
  }
  return input;
}

/** The token of the scenario's user who is authorized to call the operation. */
export function getAuthorizedToken({ operator, shop, customer }: FullScenario, { access, path }: Operation) {
  if (access === 'operator') return operator.token;
  return /^\/(businesses|sections|items|choices|coupons)|\/(status|adjustments|reply)$/.test(path)
    ? shop.owner.token
    : customer.token;
}
