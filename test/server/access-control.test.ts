// Walks every operation in /openapi.json, so a new route is tested without being listed here.
import { describe, expect, test } from 'vitest';
import { createStaffMember } from '../support/account-factories';
import { createUser } from '../support/factories';
import { createFullScenario } from '../support/full-scenario';
import { listFields } from '../support/openapi/fields';
import {
  listOperations,
  type Operation,
  type OperationInput,
  recordChanges,
  sendOperation,
  stopWorkers,
  toTestCases,
} from '../support/openapi/operations';
import { buildValidInput, findRecordId, getAuthorizedToken } from '../support/openapi/valid-input';
import { startSuiteServer } from '../support/suite-server';

/** What any user may do with someone else's public records. */
const SHARED_OPERATIONS = [
  'GET /favorites/{businessId}',
  'PUT /favorites/{businessId}',
  'DELETE /favorites/{businessId}',
  'POST /businesses/{id}/coupons/lookup',
  'POST /reviews/{id}/reports',
  'PUT /reviews/{id}/author-block',
];
/** staff.test.ts covers the one field of an item and of a business that staff may also set. */
const STAFF_OPERATIONS = [
  'GET /businesses/{id}/orders',
  'GET /orders/{id}',
  'PATCH /orders/{id}/status',
  'POST /orders/{id}/adjustments',
  'POST /businesses/{id}/pause',
  'PATCH /choices/{id}',
];

const server = await startSuiteServer({ payoutHoldDays: 0 });
const [target, outsider] = await Promise.all([
  createFullScenario(server, 'ta'),
  createFullScenario(server, 'ou'),
]);
const staffMember = await createStaffMember(server, target.shop);
await stopWorkers(server);

const operations = await listOperations(server);
const userOperations = operations.filter(({ access }) => access === 'user');
const recordOperations = userOperations.filter(
  ({ name, path }) => path.includes('{') && !SHARED_OPERATIONS.includes(name),
);
const privatePhones = [target.customer, target.shop.owner, target.member].map(({ user }) =>
  user.phone.slice(3),
);
const PRIVATE_DATA_PATTERN = new RegExp(
  ['ta-\\w+-secret', target.shop.owner.user.email, ...privatePhones].join('|'),
);

/** Sends the request, and checks that the reply holds none of the target's private data. */
async function sendWithoutLeak(
  operation: Operation,
  token?: string,
  input: OperationInput = buildValidInput(target, operation),
) {
  const reply = await sendOperation(server, operation, input, token);
  expect(reply.text).not.toMatch(PRIVATE_DATA_PATTERN);
  expect(reply.status, reply.text).toBeLessThan(500);
  return reply;
}

async function expectRefusal(operation: Operation, tokens: (string | undefined)[], statuses: number[]) {
  const changes = await recordChanges(server, async () => {
    for (const token of tokens) {
      const { status, text } = await sendWithoutLeak(operation, token);
      expect(status, text).toBeOneOf(statuses);
    }
  });
  expect(changes).toEqual([]);
}

test("the pattern detects private data in the target's own replies", async () => {
  expect(JSON.stringify(await target.customer.api.get('/orders'))).toMatch(PRIVATE_DATA_PATTERN);
});

describe('an anonymous caller', () => {
  test.each(toTestCases(operations.filter(({ access }) => access !== 'public')))(
    'gets 401 from %s',
    async (_name, operation) => {
      expect((await sendWithoutLeak(operation)).status).toBe(401);
    },
  );

  test.each(toTestCases(operations.filter(({ access }) => access === 'public')))(
    'gets nothing private from %s',
    async (_name, operation) => {
      for (const token of [undefined, outsider.customer.token]) await sendWithoutLeak(operation, token);
    },
  );
});

describe('another user', () => {
  test.each(toTestCases(recordOperations))("gets 404 for the target's record from %s", (_name, operation) =>
    expectRefusal(
      operation,
      [outsider.customer.token, outsider.shop.owner.token, outsider.member.token],
      [404],
    ),
  );

  test.each(toTestCases(operations.filter(({ access }) => access === 'operator')))(
    'gets 403 from %s',
    (_name, operation) => expectRefusal(operation, [target.customer.token, target.shop.owner.token], [403]),
  );

  const idFields = userOperations.flatMap((operation) =>
    listFields(operation)
      .filter(({ schema }) => schema.format === 'uuid' && !SHARED_OPERATIONS.includes(operation.name))
      .filter(({ location, keys }) => location !== 'path' || keys[0] !== 'id')
      .map((field) => [field.keys.join('.'), operation.name, field, operation] as const),
  );
  test.each(idFields)(
    "cannot use the target's %s in their own %s",
    async (_keys, _name, field, operation) => {
      const targetId = findRecordId(
        target,
        String(field.keys.filter((key) => key !== 'id' && key !== 0).at(-1)),
      );
      const input = field.buildInput(outsider, targetId);
      const changes = await recordChanges(server, () =>
        sendWithoutLeak(operation, getAuthorizedToken(outsider, operation), input),
      );
      expect(changes.filter((row) => row.includes(targetId) || PRIVATE_DATA_PATTERN.test(row))).toEqual([]);
    },
  );

  test.each(toTestCases(userOperations.filter((operation) => !recordOperations.includes(operation))))(
    "neither sees nor changes the target's data through %s",
    async (_name, operation) => {
      const { token } = await createUser(server, { cityId: null });
      const changes = await recordChanges(server, () => sendWithoutLeak(operation, token));
      expect(changes.filter((row) => /ta-(buyer|seller)/.test(row))).toEqual([]);
    },
  );
});

describe('a staff member', () => {
  test.each(toTestCases(recordOperations.filter(({ name }) => !STAFF_OPERATIONS.includes(name))))(
    'is refused %s',
    (_name, operation) => expectRefusal(operation, [staffMember.token], [403, 404]),
  );
});
