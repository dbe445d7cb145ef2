import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import pg from 'pg';
import request from 'supertest';
import { onTestFinished } from 'vitest';
import { DEV_ENCRYPTION_KEY } from '../../dev/createDevDependencies.js';
import {
  createDatabaseIfMissing,
  createTemporaryDatabaseUrl,
  dropDatabase,
} from '../../dev/databaseAdmin.js';
import { createEmail, PASSWORD } from '../support/testServer.js';

const SERVER_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));

/** Creates a database without tables for the current test, with a pool to inspect it. */
export async function createEmptyDatabase() {
  const databaseUrl = createTemporaryDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl);
  const pool = new pg.Pool({ connectionString: databaseUrl });
  // Dropping the database can reach a connection that is still closing.
  pool.on('error', () => {});
  onTestFinished(async () => {
    await pool.end();
    await dropDatabase(databaseUrl);
  });
  return { databaseUrl, pool };
}

/** Runs the production entry point in a process of its own, until the current test ends. */
export async function startServerProcess(databaseUrl) {
  const photoDirectory = await mkdtemp(join(tmpdir(), 'kitcall-test-'));
  const child = spawn(process.execPath, ['--import', 'tsx', 'src/main.ts'], {
    cwd: SERVER_DIRECTORY,
    env: {
      DATABASE_URL: databaseUrl,
      ENCRYPTION_KEY: DEV_ENCRYPTION_KEY,
      PHOTO_DIRECTORY: photoDirectory,
      PORT: '0',
    },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exitCode = once(child, 'exit').then(([code]) => code);
  const lines = createInterface({ input: child.stdout });

  /** Resolves with the next log entry that has `message`. */
  const waitForLog = (message) =>
    new Promise((resolve, reject) => {
      lines.on('line', (line) => line.includes(`"msg":"${message}"`) && resolve(JSON.parse(line)));
      lines.once('close', () => reject(new Error(`The server exited before it logged "${message}"`)));
    });

  /** Resolves with the exit code. */
  function kill(signal) {
    child.kill(signal);
    return exitCode;
  }

  onTestFinished(async () => {
    await kill('SIGKILL');
    await rm(photoDirectory, { recursive: true });
  });
  const client = request(`http://127.0.0.1:${(await waitForLog('Listening')).address.port}`);

  return {
    client,
    kill,
    waitForLog,
    async signUp() {
      const credentials = { email: createEmail(), password: PASSWORD };
      return (await client.post('/auth/signup').send(credentials).expect(200)).body.token;
    },
    async push(token, ...writes) {
      return (await client.post('/sync').auth(token, { type: 'bearer' }).send({ writes }).expect(200)).body
        .results;
    },
    async pull(token, since = undefined) {
      return (await client.get('/sync').auth(token, { type: 'bearer' }).query({ since }).expect(200)).body;
    },
  };
}
