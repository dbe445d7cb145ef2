import { startTestServer } from '../../test/startTestServer';

export default async function startServerForTests() {
  const { url, stop } = await startTestServer();
  process.env.TEST_SERVER_URL = url;
  return stop;
}
