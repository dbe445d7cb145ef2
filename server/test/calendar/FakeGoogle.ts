import { createHash, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import express from 'express';
import { CALENDAR_SCOPE, createGoogleCalendarSource } from '../../src/calendar/createGoogleCalendarSource.js';

const CLIENT = { clientId: 'test-client-id', clientSecret: 'test-client-secret' };

export const buildGoogleEvent = (fields = {}) => ({
  id: 'abc123',
  status: 'confirmed',
  eventType: 'default',
  summary: 'Smith listing',
  start: { date: '2027-06-01' },
  end: { date: '2027-06-02' },
  ...fields,
});

/** A reply in the format of the Calendar API's errors. */
export const buildErrorReply = (code: number, reason: string) => (response) =>
  response.status(code).json({ error: { code, message: reason, errors: [{ reason, message: reason }] } });

export const NO_REPLY = () => undefined;

/** Google's token, revocation and events endpoints, on a loopback port. */
export class FakeGoogle {
  /** The calendar's events, page by page. */
  pages = [[]];
  /** Each function answers one request in place of the normal reply. */
  nextReplies = { token: [], revoke: [], events: [] };
  eventQueries = [];
  readonly refreshTokens = new Set<string>();

  private readonly accessTokens = new Set<string>();
  private readonly grantsByCode = new Map();
  private server;

  async start() {
    const replaceReply = (name) => (_request, response, next) =>
      (this.nextReplies[name].shift() ?? (() => next()))(response);
    const eventRouter = express
      .Router()
      .use((request, _response, next) => {
        this.eventQueries.push(request.query);
        next();
      })
      .use(replaceReply('events'), this.checkAccessToken)
      .get('/', this.listEvents)
      .get('/:eventId', this.getEvent);
    this.server = express()
      .post('/token', replaceReply('token'), express.urlencoded(), this.issueToken)
      .post('/revoke', replaceReply('revoke'), this.revokeToken)
      .use('/calendar/v3/calendars/primary/events', eventRouter)
      .listen(0, '127.0.0.1');
    await once(this.server, 'listening');
    return this;
  }

  stop() {
    this.server.close().closeAllConnections();
  }

  reset() {
    this.pages = [[]];
    this.nextReplies = { token: [], revoke: [], events: [] };
    this.eventQueries = [];
    this.refreshTokens.clear();
  }

  /** The real adapter, with every address pointing at this fake. */
  createSource(timeoutMs = undefined) {
    const url = `http://127.0.0.1:${this.server.address().port}`;
    const oauthEndpoints = {
      oauth2AuthBaseUrl: `${url}/auth`,
      oauth2TokenUrl: `${url}/token`,
      oauth2RevokeUrl: `${url}/revoke`,
    };
    return createGoogleCalendarSource({ ...CLIENT, timeoutMs, oauthEndpoints, apiRootUrl: url });
  }

  /** Returns the query that the consent page redirects with. */
  grantConsent(authorizationUrl: string, scope = CALENDAR_SCOPE) {
    const query = Object.fromEntries(new URL(authorizationUrl).searchParams);
    const code = `4/${randomUUID()}`;
    this.grantsByCode.set(code, { ...query, scope });
    return { code, state: query.state };
  }

  private issueToken = ({ body }, response) => {
    if (body.client_id !== CLIENT.clientId || body.client_secret !== CLIENT.clientSecret)
      return response.status(401).json({ error: 'invalid_client' });
    const fields =
      body.grant_type === 'refresh_token'
        ? this.refreshTokens.has(body.refresh_token) && {}
        : this.redeemCode(body);
    if (!fields) return response.status(400).json({ error: 'invalid_grant' });
    const accessToken = `access-${randomUUID()}`;
    this.accessTokens.add(accessToken);
    response.json({ access_token: accessToken, token_type: 'Bearer', expires_in: 3599, ...fields });
  };

  private redeemCode({ code, code_verifier, redirect_uri }) {
    const grant = this.grantsByCode.get(code);
    this.grantsByCode.delete(code);
    const challenge = createHash('sha256').update(code_verifier).digest('base64url');
    if (grant?.code_challenge !== challenge || grant.redirect_uri !== redirect_uri) return null;
    const refreshToken = `refresh-${randomUUID()}`;
    this.refreshTokens.add(refreshToken);
    return { refresh_token: refreshToken, scope: grant.scope };
  }

  private revokeToken = ({ query }, response) =>
    this.refreshTokens.delete(query.token)
      ? response.json({})
      : response.status(400).json({ error: 'invalid_token' });

  private checkAccessToken = ({ headers }, response, next) =>
    this.accessTokens.has(headers.authorization?.replace('Bearer ', ''))
      ? next()
      : buildErrorReply(401, 'authError')(response);

  private listEvents = ({ query }, response) => {
    const pageIndex = Number(query.pageToken ?? 0);
    response.json({
      items: this.pages[pageIndex].filter(({ eventType }) => query.eventTypes?.includes(eventType) ?? true),
      nextPageToken: pageIndex + 1 < this.pages.length ? String(pageIndex + 1) : undefined,
    });
  };

  private getEvent = ({ params }, response) => {
    const event = this.pages.flat().find(({ id }) => id === params.eventId);
    return event ? response.json(event) : buildErrorReply(404, 'notFound')(response);
  };
}
