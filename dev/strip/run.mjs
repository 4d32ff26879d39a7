// Bundles main.ts, which imports the app's TypeScript engine, and runs it.
import { spawnSync } from 'node:child_process';
import { buildSync } from 'esbuild';

const outfile = 'build/strip/main.cjs';
buildSync({
  entryPoints: ['dev/strip/main.ts'],
  bundle: true,
  platform: 'node',
  packages: 'external',
  outfile,
});
const { status } = spawnSync(process.execPath, [outfile, ...process.argv.slice(2)], {
  stdio: 'inherit',
});
process.exitCode = status ?? 1;
