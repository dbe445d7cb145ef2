import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { createInterface } from 'node:readline';

/** Starts the real server in its own process, on a temporary database and a free port. */
export async function startTestServer() {
  const server = spawn(process.execPath, ['--import', 'tsx', 'dev/testMain.ts'], {
    cwd: join(__dirname, '../server'),
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  const exit = once(server, 'exit');
  const lines = createInterface({ input: server.stdout });
  const [url] = await Promise.race([once(lines, 'line'), exit.then(() => [])]);
  if (!url) throw new Error('The test server exited before it printed its address');
  lines.on('line', (line) => process.stderr.write(`${line}\n`));

  async function stop() {
    server.stdin.end();
    await exit;
  }
  return { url: url as string, stop };
}
