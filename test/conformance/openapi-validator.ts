import { Ajv } from 'ajv';
import addFormats from 'ajv-formats';
import type {
  InterceptedRequest,
  RequestInterceptors,
} from '../../dev/server/stand-ins/request-interceptors';

interface Parameter {
  name: string;
  in: string;
  schema: object;
}

interface Payload {
  $ref?: string;
  content?: Record<string, { schema: object }>;
}

interface Operation {
  parameters?: Parameter[];
  requestBody?: Payload;
  responses: Record<string, Payload>;
}

interface Definition {
  paths: Record<string, Record<string, Operation> & { parameters?: Parameter[] }>;
  components: Record<string, Record<string, Payload>>;
}

/** Returns a list that receives every request to a stand-in, with its response. */
export function recordExchanges(requests: RequestInterceptors) {
  const exchanges: InterceptedRequest[] = [];
  requests.intercept((request) => {
    if (request.phase === 'after') exchanges.push(request);
    return undefined;
  });
  return exchanges;
}

/** Validates values against an OpenAPI 3.0 definition. Every method returns a list of violations. */
export class OpenApiValidator {
  private readonly ajv = addFormats(
    new Ajv({ strict: false, validateSchema: false, allErrors: true, logger: false }),
  );

  /** `basePath` is where the stand-in serves the definition's paths. */
  constructor(
    private readonly definition: Definition,
    private readonly basePath: string,
  ) {
    for (const [name, schema] of Object.entries(definition.components.schemas)) {
      this.ajv.addSchema(schema, `#/components/schemas/${name}`);
    }
  }

  validateExchange({ method, url, body, response }: InterceptedRequest) {
    const { pathname, searchParams } = new URL(url);
    const match = this.findOperation(method, pathname.slice(this.basePath.length));
    if (!match) return [`${method} ${pathname} is not defined`];
    const { operation, parameters, pathValues } = match;
    return [
      ...[...pathValues, ...searchParams].flatMap(([name, value]) =>
        this.validateParameter(parameters, name, value),
      ),
      ...(body === undefined && !operation.requestBody
        ? []
        : this.validatePayload('request', operation.requestBody, body)),
      ...this.validatePayload(
        `response ${response?.status}`,
        operation.responses[String(response?.status)],
        response?.body,
      ),
    ].map((violation) => `${method} ${pathname}: ${violation}`);
  }

  validatePayload(label: string, payload: Payload | undefined, value: unknown): string[] {
    if (!payload) return [`${label} is not defined`];
    if (payload.$ref) {
      const [section, name] = payload.$ref.split('/').slice(-2);
      return this.validatePayload(label, this.definition.components[section][name], value);
    }
    return Object.values(payload.content ?? {}).flatMap(({ schema }) =>
      this.validateValue(label, schema, value),
    );
  }

  validateValue(label: string, schema: object, value: unknown) {
    this.ajv.validate(schema, value);
    return (this.ajv.errors ?? []).map((error) => `${label}${error.instancePath} ${error.message}`);
  }

  private validateParameter(parameters: Parameter[], name: string, text: string) {
    const parameter = parameters.find((candidate) => candidate.name === name);
    if (!parameter) return [`parameter ${name} is not defined`];
    const isBoolean = parameter.in === 'query' && (text === 'true' || text === 'false');
    return this.validateValue(name, parameter.schema, isBoolean ? text === 'true' : decodeURIComponent(text));
  }

  private findOperation(method: string, path: string) {
    for (const [template, pathItem] of Object.entries(this.definition.paths)) {
      const match = new RegExp(`^${template.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`).exec(path);
      const operation = pathItem[method.toLowerCase()];
      if (!match || !operation) continue;
      const parameters = [...(pathItem.parameters ?? []), ...(operation.parameters ?? [])];
      return { operation, parameters, pathValues: Object.entries(match.groups ?? {}) };
    }
    return null;
  }
}
