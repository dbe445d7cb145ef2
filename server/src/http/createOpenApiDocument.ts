import { OpenApiGeneratorV31, type RouteConfig } from '@asteasolutions/zod-to-openapi';
import type { z } from 'zod';
import type { RouteContract } from './route.js';
import { errorResponseSchema } from './schemas.js';

export const describeJson = (description: string, schema: z.ZodType) => ({
  description,
  content: { 'application/json': { schema } },
});

function describeErrors(route: RouteContract): RouteConfig['responses'] {
  const codesByStatus = {
    ...((route.body ?? route.query ?? route.params) && { 400: 'invalid_request' }),
    ...(!route.isPublic && { 401: 'unauthorized, account_deleted' }),
    ...(route.body && { 413: 'too_large' }),
    ...route.errors,
  };
  return Object.fromEntries(
    Object.entries(codesByStatus).map(([status, codes]) => [
      status,
      describeJson(codes, errorResponseSchema),
    ]),
  );
}

function describeRoute(route: RouteContract): RouteConfig {
  const successResponse: RouteConfig['responses'] = route.response
    ? { 200: describeJson('Success', route.response) }
    : { 204: { description: 'Success' } };
  return {
    method: route.method,
    path: route.path,
    summary: route.summary,
    security: route.isPublic ? [] : [{ bearerToken: [] }],
    request: route.openApi?.request ?? {
      params: route.params,
      query: route.query,
      body: route.body && { ...describeJson('Request', route.body), required: true },
    },
    responses: { ...(route.openApi?.responses ?? successResponse), ...describeErrors(route) },
  };
}

export function createOpenApiDocument(routes: RouteContract[]) {
  return new OpenApiGeneratorV31([
    {
      type: 'component',
      componentType: 'securitySchemes',
      name: 'bearerToken',
      component: { type: 'http', scheme: 'bearer' },
    },
    ...routes.map((route) => ({ type: 'route' as const, route: describeRoute(route) })),
  ]).generateDocument({ openapi: '3.1.0', info: { title: 'Kitcall API', version: '1.0.0' } });
}
