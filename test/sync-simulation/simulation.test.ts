import { startTestServer } from '../startTestServer';
import { runSchedules } from './runSchedules';
import { ACTIONS } from './schedule';

const SCHEDULE_COUNT = 100;
const SEED = 1;
const TIMEOUT_MS = 300_000;

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

it(
  'converges on what the rules say after every action and fault',
  async () => {
    const committedActionNames = await runSchedules(server.url, SCHEDULE_COUNT, SEED);

    expect([...committedActionNames].sort()).toEqual(Object.keys(ACTIONS).sort());
  },
  TIMEOUT_MS,
);
