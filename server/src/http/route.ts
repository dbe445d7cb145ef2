import type { RouteConfig } from '@asteasolutions/zod-to-openapi';
import type { Request, Response } from 'express';
import type { z } from 'zod';
import { authenticateRequest, type Session } from '../auth/sessions.js';
import type { Dependencies } from '../dependencies.js';
import { ApiError, formatValidationError } from './ApiError.js';
import { readJsonBody } from './readJsonBody.js';

type Output<Schema> = Schema extends z.ZodType ? z.output<Schema> : undefined;

/** The part of a route that the OpenAPI file is generated from. */
export type RouteContract = {
  method: 'get' | 'post' | 'put' | 'delete';
  /** In OpenAPI syntax: `/photos/{id}`. */
  path: string;
  summary: string;
  /** Routes need a bearer token unless this is true. */
  isPublic?: boolean;
  params?: z.ZodObject;
  query?: z.ZodObject;
  /** The JSON request body. */
  body?: z.ZodType;
  maxBodyBytes?: number;
  /** The JSON body of the 200 response. Without it the status is 204, unless the handler responds itself. */
  response?: z.ZodType;
  /** The error codes of each status, besides those of authentication and validation. */
  errors?: Record<number, string>;
  /** Replaces generated parts, for bodies that are not JSON or that the handler validates further. */
  openApi?: Partial<Pick<RouteConfig, 'request' | 'responses'>>;
};

export type Route = RouteContract & {
  serve(request: Request, response: Response, dependencies: Dependencies): Promise<void>;
};

type HandlerInput<Contract extends RouteContract> = {
  params: Output<Contract['params']>;
  query: Output<Contract['query']>;
  body: Output<Contract['body']>;
  session: Contract['isPublic'] extends true ? undefined : Session;
  request: Request;
  response: Response;
};

type HandlerResult<Contract extends RouteContract> = Contract['response'] extends z.ZodType
  ? z.output<Contract['response']>
  : void;

export function parseInput<Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> {
  const result = schema.safeParse(input);
  if (!result.success) throw new ApiError(400, 'invalid_request', formatValidationError(result.error));
  return result.data;
}

/** Binds a handler to its contract, so that the schemas that document a route also validate it. */
export function defineRoute<const Contract extends RouteContract>(
  contract: Contract,
  handle: (input: HandlerInput<Contract>, dependencies: Dependencies) => Promise<HandlerResult<Contract>>,
): Route {
  return {
    ...contract,
    async serve(request, response, dependencies) {
      // Authentication comes first, so that the server reads no large body from an anonymous client.
      const session = contract.isPublic
        ? undefined
        : await authenticateRequest(dependencies.database, request);
      const input = {
        params: contract.params && parseInput(contract.params, request.params),
        query: contract.query && parseInput(contract.query, request.query),
        body:
          contract.body &&
          parseInput(contract.body, await readJsonBody(request, response, contract.maxBodyBytes)),
        session,
        request,
        response,
      };
      const result = await handle(input as HandlerInput<Contract>, dependencies);
      if (contract.response) response.json(result);
      else if (!response.headersSent) response.status(204).end();
    },
  };
}
