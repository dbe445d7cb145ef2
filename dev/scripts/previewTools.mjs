import { spawn } from 'node:child_process';
import { cpSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

const resolvePath = (specifier) => fileURLToPath(import.meta.resolve(specifier));

/** Runs the Expo CLI on the development root, with Skia's browser engine beside it. */
export function runExpo(expoArguments, environment = {}) {
  cpSync(resolvePath('canvaskit-wasm/bin/full/canvaskit.wasm'), resolvePath('../public/canvaskit.wasm'));
  return spawn(process.execPath, [resolvePath('../../node_modules/expo/bin/cli'), ...expoArguments], {
    cwd: resolvePath('..'),
    stdio: 'inherit',
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...process.env, ...environment },
  });
}
