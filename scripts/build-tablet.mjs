// Exports the iOS and Android bundles, compiled by Hermes as in a release build.
import { execSync } from 'node:child_process';

const hasCompiler = process.platform !== 'linux' || process.arch === 'x64';
if (!hasCompiler) console.warn('Hermes has no compiler for this machine, so the bundles stay JavaScript.');

execSync(
  `npx expo export --platform ios --platform android --output-dir build/tablet${hasCompiler ? '' : ' --no-bytecode'}`,
  { stdio: 'inherit' },
);
