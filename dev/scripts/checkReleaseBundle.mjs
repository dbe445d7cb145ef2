// Bundles the production entry for iOS and Android, and fails if a bundle holds development code.
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const DEVELOPMENT_SOURCE = /^\/?(dev|test|e2e|bench|server)\/|\.test\.tsx?$/;
const MAX_BUNDLE_BYTES = 6_500_000;

function listProblems(bundleDirectory, platform) {
  const findFile = (suffix) =>
    join(
      bundleDirectory,
      readdirSync(bundleDirectory).find((name) => name.endsWith(suffix)),
    );
  const { sources } = JSON.parse(readFileSync(findFile('.hbc.map'), 'utf8'));
  const byteCount = statSync(findFile('.hbc')).size;
  console.log(
    `${platform}: ${sources.length} source files, ${(byteCount / 1e6).toFixed(2)} MB of Hermes bytecode`,
  );
  return [
    ...(sources.some((source) => /^\/?src\/app\/App\.tsx$/.test(source))
      ? []
      : ['has no src/app/App.tsx in its source map']),
    ...sources.filter((source) => DEVELOPMENT_SOURCE.test(source)).map((source) => `contains ${source}`),
    ...(byteCount > MAX_BUNDLE_BYTES ? [`exceeds ${MAX_BUNDLE_BYTES} bytes`] : []),
  ].map((problem) => `The ${platform} bundle ${problem}`);
}

const outputDirectory = mkdtempSync(join(tmpdir(), 'kitcall-bundle-'));
try {
  execFileSync(
    'npx',
    ['expo', 'export', '-p', 'ios', '-p', 'android', '--source-maps', '--output-dir', outputDirectory],
    {
      stdio: 'inherit',
      env: {
        ...process.env,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_PUBLIC_API_URL: 'https://kitcall.example',
      },
    },
  );
  const problems = ['ios', 'android'].flatMap((platform) =>
    listProblems(join(outputDirectory, '_expo/static/js', platform), platform),
  );
  for (const problem of problems) console.error(problem);
  process.exitCode = problems.length > 0 ? 1 : 0;
} finally {
  rmSync(outputDirectory, { recursive: true, force: true });
}
