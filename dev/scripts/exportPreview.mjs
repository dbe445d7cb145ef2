// Builds the browser preview into dev/dist, for the browser tests.
import { runExpo } from './previewTools.mjs';

runExpo(['export', '--platform', 'web', '--no-minify']).on('exit', (exitCode) => process.exit(exitCode ?? 1));
