import { readFileSync } from 'node:fs';
import { Ajv2020 } from 'ajv/dist/2020.js';
import addFormats from 'ajv-formats';
import { expect } from 'vitest';
import { routes } from '../../src/routes.js';

export const document = JSON.parse(readFileSync(new URL('../../openapi.json', import.meta.url), 'utf8'));

/** Every route that the server serves, with its entry in openapi.json. */
export const operations = routes.map(({ method, path, isPublic }) => {
  const entry = document.paths[path]?.[method];
  const [contentType] = Object.keys(entry?.requestBody?.content ?? {});
  return { name: `${method} ${path}`, method, path, isPublic, contentType, ...entry };
});

const ajv = addFormats(new Ajv2020({ strict: false }));
const validatorsBySchema = new Map();

function listSchemaErrors(schema, value) {
  if (!validatorsBySchema.has(schema))
    validatorsBySchema.set(schema, ajv.compile({ ...schema, components: document.components }));
  const validate = validatorsBySchema.get(schema);
  return validate(value) ? [] : validate.errors;
}

/** Asserts that openapi.json lists the response's status, content type, body and error code. */
export function expectDocumentedResponse(operation, { status, type, body, text }) {
  const entry = operation.responses[status];
  expect(entry, `${operation.name} answered an undocumented ${status}: ${text}`).toBeDefined();
  if (!entry.content) return;
  expect(Object.keys(entry.content)).toContain(type);
  if (type !== 'application/json') return;
  expect(listSchemaErrors(entry.content[type].schema, body)).toEqual([]);
  if (status >= 400) expect(entry.description.split(', ')).toContain(body.error.code);
}

const toText = (value) => (typeof value === 'string' ? value : JSON.stringify(value)).toWellFormed();

const toSearchText = (fields) =>
  new URLSearchParams(Object.entries(fields).map(([name, value]) => [name, toText(value)])).toString();

/** Encodes `body` as the operation's content type. `rawBody` is sent as it is. */
export function sendRequest(
  client,
  { method, path, contentType },
  { params = {}, query = {}, body, rawBody } = {},
) {
  const url = path.replaceAll(/\{(\w+)\}/g, (_, name) => encodeURIComponent(toText(params[name] ?? name)));
  const request = client[method](url).query(toSearchText(query));
  if (rawBody !== undefined) return request.type(contentType).send(rawBody);
  if (body === undefined) return request;
  if (contentType === 'application/json') return request.type(contentType).send(JSON.stringify(body));
  if (contentType !== 'multipart/form-data')
    return request.type(contentType).send(toSearchText(Object(body)));
  for (const [name, value] of Object.entries(Object(body))) {
    if (Buffer.isBuffer(value)) request.attach(name, value, 'file');
    else request.field(name, toText(value));
  }
  return request;
}
