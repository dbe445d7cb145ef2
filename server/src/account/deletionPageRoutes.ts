import express, { type Request, type Response } from 'express';
import { z } from 'zod';
import { credentialsSchema } from '../auth/authSchemas.js';
import { verifyCredentials } from '../auth/passwordAuth.js';
import { limitSecretAttempts } from '../auth/rateLimiters.js';
import { ApiError } from '../http/ApiError.js';
import { defineRoute, parseInput } from '../http/route.js';
import { deleteAccount } from './deleteAccount.js';
import { renderDeletedPage, renderDeletionForm } from './deletionPages.js';

const PATH = '/delete-account';

const formSchema = credentialsSchema.extend({
  confirmation: z
    .string()
    .trim()
    .regex(/^DELETE$/),
});

const MESSAGES_BY_STATUS: Record<number, string> = {
  400: 'Enter your email and password, and type DELETE in capitals.',
  401: 'Wrong email or password.',
  429: 'Too many attempts. Wait 15 minutes and try again.',
};

const describeHtml = (description: string) => ({
  description,
  content: { 'text/html': { schema: z.string() } },
});

/** An unreadable or oversize form gives no fields, which validation then refuses. */
const readForm = (request: Request, response: Response) =>
  new Promise<Record<string, unknown>>((resolve) => {
    express.urlencoded({ limit: '8kb' })(request, response, () => resolve(request.body ?? {}));
  });

const formRoute = defineRoute(
  {
    method: 'get',
    path: PATH,
    summary: 'Show the web page that deletes an account without the app',
    isPublic: true,
    openApi: { responses: { 200: describeHtml('The form') } },
  },
  async ({ response }, { config }) => {
    response.send(renderDeletionForm({ supportEmail: config.SUPPORT_EMAIL }));
  },
);

const submitRoute = defineRoute(
  {
    method: 'post',
    path: PATH,
    summary: 'Delete the account of an email and a password, from the web page',
    isPublic: true,
    openApi: {
      request: {
        body: { required: true, content: { 'application/x-www-form-urlencoded': { schema: formSchema } } },
      },
      responses: {
        200: describeHtml('The account was deleted'),
        400: describeHtml('The form, after invalid input'),
        401: describeHtml('The form, after a wrong password'),
        429: describeHtml('The form, after too many attempts'),
      },
    },
  },
  async ({ request, response }, dependencies) => {
    const { config, database, rateLimiters } = dependencies;
    const fields = await readForm(request, response);
    try {
      const form = parseInput(formSchema, fields);
      const user = await limitSecretAttempts(rateLimiters, request, form.email, () =>
        verifyCredentials(database, form),
      );
      await deleteAccount(dependencies, user.id);
      response.send(renderDeletedPage());
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      const page = renderDeletionForm({
        supportEmail: config.SUPPORT_EMAIL,
        email: typeof fields.email === 'string' ? fields.email : '',
        errorMessage: MESSAGES_BY_STATUS[error.status],
      });
      response.status(error.status).set(error.headers).send(page);
    }
  },
);

export const deletionPageRoutes = [formRoute, submitRoute];
