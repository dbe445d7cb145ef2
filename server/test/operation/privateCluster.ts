import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { chown, mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { onTestFinished } from 'vitest';

async function runProgram(program, programArguments, options = {}) {
  const { stdout } = await promisify(execFile)(program, programArguments, options);
  return stdout.trim();
}

/** PostgreSQL refuses to run as root. */
async function getClusterOwner() {
  if (process.getuid() !== 0) return { uid: process.getuid(), gid: process.getgid() };
  return {
    uid: Number(await runProgram('id', ['-u', 'postgres'])),
    gid: Number(await runProgram('id', ['-g', 'postgres'])),
  };
}

async function findFreePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

/** Starts a PostgreSQL cluster for the current test alone, so that the test can crash it. */
export async function startPrivateCluster() {
  const binaryDirectory = await runProgram('pg_config', ['--bindir']);
  const owner = await getClusterOwner();
  const directory = await mkdtemp(join(tmpdir(), 'kitcall-postgres-'));
  await chown(directory, owner.uid, owner.gid);
  const port = await findFreePort();

  const runClusterProgram = (name, ...programArguments) =>
    runProgram(join(binaryDirectory, name), ['--pgdata', join(directory, 'data'), ...programArguments], {
      ...owner,
      cwd: directory,
    });
  const settings = `-c port=${port} -c listen_addresses=127.0.0.1 -c unix_socket_directories=`;
  const start = () =>
    runClusterProgram('pg_ctl', '--log', join(directory, 'log'), '--options', settings, 'start');
  // Immediate mode skips the shutdown checkpoint, so the next start runs crash recovery.
  const crash = () => runClusterProgram('pg_ctl', '--mode', 'immediate', 'stop');

  onTestFinished(async () => {
    await crash().catch(() => undefined);
    await rm(directory, { recursive: true });
  });
  await runClusterProgram(
    'initdb',
    '--username=postgres',
    '--auth=trust',
    '--encoding=UTF8',
    '--no-locale',
    '--no-sync',
  );
  await start();
  return { databaseUrl: `postgres://postgres@127.0.0.1:${port}/postgres`, start, crash };
}
