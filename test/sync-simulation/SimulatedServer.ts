import { randomUUID } from 'node:crypto';
import { createHttpApi } from '../../src/services/api/createHttpApi';
import { Oracle } from './Oracle';

const START_TIME = Date.parse('2027-01-04T08:00:00Z');

/** One account on the real server, under a simulated clock. The oracle sees every push that arrives. */
export class SimulatedServer {
  readonly userId = randomUUID();
  readonly oracle = new Oracle();
  /** What no valid action may cause: rejected writes, and error responses other than 401. */
  readonly failures: object[] = [];
  time = START_TIME;

  private readonly api;

  constructor(url: string) {
    this.api = createHttpApi(url);
  }

  createSession() {
    return this.request('post', `/dev/users/${this.userId}/sessions`);
  }

  async request(method, path, options = {}) {
    const query = { ...options.query, simulatedTime: String(this.time) };
    const response = await this.api.request(method, path, { ...options, query }).catch((error) => {
      if (error.status !== 401) this.failures.push(error);
      throw error;
    });
    for (const write of options.body?.writes ?? []) this.oracle.receiveWrite(write, this.time);
    this.failures.push(...(response?.results ?? []).filter((result) => result.status !== 'applied'));
    return response;
  }
}
