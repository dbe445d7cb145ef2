// Starts the development server, then Expo. When either ends, so does the other.
import { spawn } from 'node:child_process';
import { existsSync } from 'node:fs';
import { runExpo } from './previewTools.mjs';

const SERVER_DIRECTORY = new URL('../../server/', import.meta.url);
const apiPort = process.env.PORT ?? '3000';
const previewPort = process.env.PREVIEW_PORT ?? '8081';

if (!existsSync(new URL('node_modules/tsx', SERVER_DIRECTORY))) {
  console.error("The server's packages are missing. Run `npm ci --prefix server`, then `npm run dev` again.");
  process.exit(1);
}

const children = [];

function superviseProcess(child) {
  children.push(child);
  return child.on('exit', (exitCode) => process.exit(exitCode ?? 0));
}

process.on('exit', () => children.forEach((child) => child.kill()));
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => process.exit(0));

const server = superviseProcess(
  spawn(process.execPath, ['--import', 'tsx', 'dev/main.ts'], {
    cwd: SERVER_DIRECTORY,
    stdio: ['ignore', 'pipe', 'inherit'],
  }),
);
server.stdout.pipe(process.stdout);
// The server prints nothing until it listens.
server.stdout.once('data', () => {
  console.log(`Preview:    http://localhost:${previewPort}`);
  superviseProcess(
    runExpo(['start', '--dev-client', '--port', previewPort], { EXPO_PUBLIC_API_PORT: apiPort }),
  );
});
