// Runs the shards that soak.ts sends, one at a time, on a server and a database of its own.
import { startTestServer } from '../startTestServer';
import { runSchedules } from './runSchedules';

const startingServer = startTestServer();

process.on('message', async ({ count, seed }) => {
  try {
    await runSchedules((await startingServer).url, count, seed);
    process.send({});
  } catch (error) {
    process.send({ failure: error.message });
  }
});

process.once('disconnect', async () => (await startingServer).stop());
