import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';
import { runNodeScript } from './runNodeScript';

const BYTES_PER_MB = 1_000_000;
const MAX_BYTECODE_BYTES = 7 * BYTES_PER_MB;
const TOOLING_PATH_PATTERN = /^(dev|test|e2e|bench)[\\/]/;

function getHermescPath(): string {
  const directory = 'node_modules/hermes-compiler/hermesc';
  switch (process.platform) {
    case 'darwin':
      return `${directory}/osx-bin/hermesc`;
    case 'win32':
      return `${directory}/win64-bin/hermesc.exe`;
    default:
      return `${directory}/linux64-bin/hermesc`;
  }
}

/** Uses the options that the Gradle plugin and react-native-xcode.sh pass in a release build. */
function createBundle(platform: string, bundlePath: string): void {
  runNodeScript('node_modules/react-native/cli.js', [
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${path.dirname(bundlePath)}`,
  ]);
}

function compileBytecode(bundlePath: string, bytecodePath: string): void {
  execFileSync(getHermescPath(), [
    '-w',
    '-emit-binary',
    '-O',
    '-output-source-map',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);
}

function checkBundleSources(sourceMapPath: string): void {
  const { sources }: { sources: string[] } = JSON.parse(
    readFileSync(sourceMapPath, 'utf8'),
  );
  const sourcePaths = sources.map(source => path.relative('.', source));
  assert(
    sourcePaths.includes('index.js'),
    `${sourceMapPath} does not list index.js under the project root.`,
  );
  const toolingSources = sourcePaths.filter(source =>
    TOOLING_PATH_PATTERN.test(source),
  );
  assert(
    toolingSources.length === 0,
    `${sourceMapPath} lists development tooling: ${toolingSources.join(', ')}`,
  );
}

function formatSize(byteCount: number): string {
  return `${(byteCount / BYTES_PER_MB).toFixed(2)} MB`;
}

for (const platform of ['android', 'ios']) {
  const outputDirectory = path.join('build', platform);
  const bundlePath = path.join(outputDirectory, 'index.bundle.js');
  const bytecodePath = path.join(outputDirectory, 'index.hbc');
  rmSync(outputDirectory, { recursive: true, force: true });
  mkdirSync(outputDirectory, { recursive: true });

  createBundle(platform, bundlePath);
  checkBundleSources(`${bundlePath}.map`);
  compileBytecode(bundlePath, bytecodePath);

  const bytecodeBytes = statSync(bytecodePath).size;
  console.log(
    `${platform}: ${formatSize(statSync(bundlePath).size)} of JavaScript, ${formatSize(bytecodeBytes)} of bytecode`,
  );
  assert(
    bytecodeBytes <= MAX_BYTECODE_BYTES,
    `${bytecodePath} exceeds the limit of ${formatSize(MAX_BYTECODE_BYTES)}.`,
  );
}
