import { ApiError } from '../../src/services/api/Api';
import type { SimulatedServer } from './SimulatedServer';

export const NETWORK_FAULTS = [
  'lostRequest',
  'lostReply',
  'lateRequest',
  'duplicateRequest',
  'lateReply',
  'serverError',
  'captivePortal',
  'proxyRefusal',
] as const;

export type NetworkFault = (typeof NETWORK_FAULTS)[number];

const createTimeoutError = () => new ApiError('no_network', 'Simulated timeout');

/** The `Api` of one device. A fault applies to the next request with its method. */
export class FaultyNetwork {
  readonly baseUrl = '';
  /** The `updatedAt` of the last version of each record that the server sent to this device. */
  readonly pulledTimesById = new Map<string, number>();
  isOnline = true;
  faultsByMethod: { post?: NetworkFault; get?: NetworkFault } = {};
  /** Set while a reply is held back. Calling it delivers the reply. */
  releaseReply: (() => void) | undefined;
  onReplyHeld = () => {};

  private readonly lateRequests: (() => Promise<unknown>)[] = [];

  constructor(private readonly server: SimulatedServer) {}

  async request(method, path, options) {
    const fault = this.faultsByMethod[method];
    this.faultsByMethod[method] = undefined;
    const sendRequest = () => this.server.request(method, path, options);

    if (!this.isOnline || fault === 'lostRequest') throw createTimeoutError();
    if (fault === 'serverError') throw new ApiError('internal_error', 'Simulated failure', 500);
    if (fault === 'captivePortal') throw new ApiError('unexpected_response', 'Simulated login page', 200);
    if (fault === 'proxyRefusal') throw new ApiError('unexpected_response', 'Simulated proxy limit', 413);
    if (fault === 'lateRequest' || fault === 'duplicateRequest') this.lateRequests.push(sendRequest);
    if (fault === 'lateRequest') throw createTimeoutError();

    const response = await sendRequest();
    if (fault === 'lostReply') throw createTimeoutError();
    if (fault === 'lateReply') await this.holdReply();
    for (const { id, updatedAt } of response.records ?? [])
      this.pulledTimesById.set(id, Date.parse(updatedAt));
    return response;
  }

  /** Delivers the delayed and duplicated requests, newest first. Nothing waits for their replies. */
  async deliverLateRequests() {
    for (const sendRequest of this.lateRequests.splice(0).reverse())
      await sendRequest().catch(() => undefined);
  }

  private holdReply() {
    return new Promise<void>((resolve) => {
      this.releaseReply = () => {
        this.releaseReply = undefined;
        resolve();
      };
      this.onReplyHeld();
    });
  }
}
