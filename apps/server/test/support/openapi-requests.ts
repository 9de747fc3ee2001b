import { randomUUID } from 'node:crypto';
import { form } from './http';

/** JSON that `JSON.stringify` cannot write, such as a number beyond a double. */
export class RawJson {
  constructor(readonly text) {}
  toString() {
    return this.text;
  }
}

function toJson(value) {
  const raws = [];
  const text = JSON.stringify(value, (_, part) =>
    part instanceof RawJson ? `raw#${raws.push(part) - 1}` : part,
  );
  return text.replace(/"raw#(\d+)"/g, (_, index) => raws[index].text);
}

const asText = (value) => (typeof value === 'string' ? value : toJson(value));

const alternatives = (schema) => [
  schema,
  ...(schema.anyOf ?? schema.oneOf ?? schema.allOf ?? []).flatMap(alternatives),
];

/** A schema's inputs and those nested in them, each with its place in a request, such as `body.filter.tagId`. */
const inputsOf = (schema, place) => [
  { place, takesId: alternatives(schema).some((one) => (one.items ?? one).format === 'uuid') },
  ...alternatives(schema).flatMap(({ properties = {} }) =>
    Object.entries(properties).flatMap(([name, part]) => inputsOf(part, `${place}.${name}`)),
  ),
];

/** The routes of an OpenAPI document. */
export const routesOf = ({ paths }) =>
  Object.entries(paths).flatMap(([template, methods]) =>
    Object.entries(methods).map(([verb, { parameters = [], requestBody, security }]) => {
      const [[type, { schema }] = [undefined, {}]] = Object.entries(requestBody?.content ?? {});
      const method = verb.toUpperCase();
      return {
        name: `${method} ${template}`,
        method,
        template,
        isPublic: security.length === 0,
        isMultipart: type === 'multipart/form-data',
        inputs: [
          ...parameters
            .filter((one) => one.in !== 'header')
            .flatMap((one) => inputsOf(one.schema, `${one.in}.${one.name}`)),
          ...(schema ? inputsOf(schema, 'body') : []),
        ],
      };
    }),
  );

export const valueAt = (request, place) => place.split('.').reduce((part, key) => part?.[key], request);

export function withValue(request, place, value) {
  const [key, ...rest] = place.split('.');
  return { ...request, [key]: rest.length > 0 ? withValue(request?.[key], rest.join('.'), value) : value };
}

function encodeBody({ isMultipart }, body) {
  if (body === undefined) return undefined;
  if (!isMultipart || body?.constructor !== Object) return toJson(body);
  const parts = Object.entries(body).filter(([, value]) => value !== undefined);
  return form(
    Object.fromEntries(parts.map(([name, value]) => [name, Buffer.isBuffer(value) ? value : asText(value)])),
  );
}

/** Sends `{path, query, body}` to a route, however ill-formed they are. */
export function send(client, route, { path, query = {}, body }) {
  const escaped = (value) => encodeURIComponent(Buffer.from(asText(value ?? null)).toString());
  const search = Object.entries(query)
    .filter(([, values]) => values !== undefined)
    .flatMap(([name, values]) => [values].flat().map((value) => `${name}=${escaped(value)}`));
  const url = `${route.template.replace(/{(\w+)}/g, (_, name) => escaped(path[name]))}?${search.join('&')}`;
  return client.send(route.method, url, encodeBody(route, body), { 'idempotency-key': randomUUID() });
}
