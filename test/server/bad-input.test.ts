// Walks every operation in /openapi.json, so a new route or field is tested without being listed here.
import { expect, test } from 'vitest';
import { LIMITS } from '@freguesia/core/limits';
import { createFullScenario } from '../support/full-scenario';
import { type InputField, listFields } from '../support/openapi/fields';
import {
  listOperations,
  type Operation,
  recordChanges,
  sendOperation,
  stopWorkers,
  toTestCases,
} from '../support/openapi/operations';
import { buildValidInput, getAuthorizedToken } from '../support/openapi/valid-input';
import { startSuiteServer } from '../support/suite-server';

const LONG_TEXT = 'x'.repeat(5000);
const BAD_VALUES_BY_TYPE: Record<string, unknown[]> = {
  string: [7, LONG_TEXT, 'a\0b', 'a\ud800b'],
  integer: ['1', 1.5, 2 ** 40, -(2 ** 40)],
  number: ['1', 1e300, -1e300],
  boolean: ['yes'],
  array: [{}],
  object: ['text'],
};
const BAD_CURSORS = ['{}', '["\\u0000","\\u0000"]', '[1e300,1e300]', '1e300'].map((json) =>
  Buffer.from(json).toString('base64url'),
);
const MALFORMED_BODIES = ['', '{"name":', 'null', '[]', `"${'x'.repeat(LIMITS.jsonBodyBytes)}"`];

const server = await startSuiteServer({ payoutHoldDays: 0 });
const scenario = await createFullScenario(server, 'in');
await stopWorkers(server);
const operations = await listOperations(server);
const fieldCases = toTestCases(operations.filter((operation) => listFields(operation).length > 0));

function listBadValues({ location, keys, schema }: InputField) {
  const name = String(keys.at(-1));
  if (location === 'header') return ['', LONG_TEXT];
  if (location !== 'body') {
    const isNumeric = schema.type === 'integer' || schema.type === 'number';
    return [
      'a\0b',
      LONG_TEXT,
      ...(isNumeric ? ['1e300', '-1e300'] : []),
      ...(name === 'cursor' ? BAD_CURSORS : []),
    ];
  }
  // A password is only hashed, so it may hold any character.
  return /password/i.test(name) ? [7, LONG_TEXT] : (BAD_VALUES_BY_TYPE[schema.type] ?? []);
}

async function checkField(operation: Operation, field: InputField) {
  for (const value of listBadValues(field)) {
    const { status, text } = await sendOperation(
      server,
      operation,
      field.buildInput(scenario, value),
      getAuthorizedToken(scenario, operation),
    );
    const description = `${field.keys.join('.')} = ${JSON.stringify(value).slice(0, 40)}`;
    // A path that cannot name a record is 404. Any other refusal names the field.
    const expected =
      field.location === 'path'
        ? { status: 404, text: 'not found' }
        : { status: 400, text: field.keys.join('.') };
    expect
      .soft({ status, text }, description)
      .toEqual({ ...expected, text: expect.stringContaining(expected.text) });
  }
}

test.each(fieldCases)('%s refuses each bad field and writes nothing', async (_name, operation) => {
  const changes = await recordChanges(server, async () => {
    for (const field of listFields(operation)) await checkField(operation, field);
  });
  expect(changes).toEqual([]);
});

test.each(toTestCases(operations.filter(({ bodySchema }) => bodySchema)))(
  '%s refuses a malformed body',
  async (_name, operation) => {
    for (const rawBody of MALFORMED_BODIES) {
      const input = { ...buildValidInput(scenario, operation), rawBody };
      const { status } = await sendOperation(
        server,
        operation,
        input,
        getAuthorizedToken(scenario, operation),
      );
      expect.soft(status, rawBody.slice(0, 40)).toBeOneOf([400, 401, 413]);
    }
  },
);

test.each(fieldCases)('%s gives no server error for a field at its limits', async (_name, operation) => {
  for (const { location, keys, schema, buildInput } of listFields(operation)) {
    // The longest wait of a long poll would only slow the suite down.
    if (location === 'header' || keys[0] === 'waitSeconds') continue;
    const longestText =
      schema.maxLength && `%_\\'"&|:*!(ß`.padEnd(schema.maxLength, 'ã').slice(0, schema.maxLength);
    for (const value of [schema.minimum, schema.maximum, longestText].filter(
      (limit) => limit !== undefined,
    )) {
      const { status } = await sendOperation(
        server,
        operation,
        buildInput(scenario, value),
        getAuthorizedToken(scenario, operation),
      );
      expect.soft(status, `${keys.join('.')} = ${value}`).toBeLessThan(500);
    }
  }
});
