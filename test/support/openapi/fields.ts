import type { Json } from '../../../dev/server/api-client';
import type { FullScenario } from '../full-scenario';
import type { Operation, OperationInput } from './operations';
import { buildValidInput, buildValue, simplifySchema } from './valid-input';

export interface InputField {
  location: 'path' | 'query' | 'header' | 'body';
  /** Such as ['lines', 0, 'qty']. */
  keys: (string | number)[];
  schema: Json;
  /** A valid input, except that this field is `value`. */
  buildInput(scenario: FullScenario, value: unknown): OperationInput;
}

function listNestedFields(
  parentSchema: Json,
  parentKeys: InputField['keys'],
): Pick<InputField, 'keys' | 'schema'>[] {
  const { items, properties = {} } = simplifySchema(parentSchema);
  const children: [string | number, Json][] = items ? [[0, items]] : Object.entries(properties);
  return children.flatMap(([key, schema]) => {
    const keys = [...parentKeys, key];
    return [{ keys, schema: simplifySchema(schema) }, ...listNestedFields(schema, keys)];
  });
}

/** A copy of `parent` with `value` at `keys`. Optional ancestors that are absent get valid values. */
function setField(
  scenario: FullScenario,
  parent: Json,
  schema: Json,
  [key, ...keys]: InputField['keys'],
  value: unknown,
): Json {
  if (key === undefined) return value;
  const { items, properties } = simplifySchema(schema);
  if (items) return [setField(scenario, parent[0], items, keys, value), ...parent.slice(1)];
  const isMissingAncestor = keys.length > 0 && (parent[key] === undefined || parent[key].length === 0);
  const child = isMissingAncestor ? buildValue(scenario, properties[key], String(key)) : parent[key];
  return { ...parent, [key]: setField(scenario, child, properties[key], keys, value) };
}

/** Every parameter of the operation, and every field of its body at any depth. */
export function listFields(operation: Operation): InputField[] {
  const parameters = operation.parameters.map(({ name, in: location, schema }): InputField => ({
    location,
    keys: [name],
    schema: simplifySchema(schema),
    buildInput(scenario, value) {
      const input = buildValidInput(scenario, operation);
      return { ...input, [location]: { ...input[location], [name]: value } };
    },
  }));
  const bodyFields = listNestedFields(operation.bodySchema ?? {}, []).map(({ keys, schema }): InputField => ({
    location: 'body',
    keys,
    schema,
    buildInput(scenario, value) {
      const input = buildValidInput(scenario, operation);
      return { ...input, body: setField(scenario, input.body, operation.bodySchema, keys, value) };
    },
  }));
  return [...parameters, ...bodyFields];
}
