import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const MOBILE_DIRECTORY = path.dirname(__dirname);
const OUTPUT_DIRECTORY = path.join(MOBILE_DIRECTORY, 'build');
const MAX_BYTECODE_BYTES = 6_000_000;

const HERMESC_PATH = path.join(
  MOBILE_DIRECTORY,
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);

function bundleJavaScript(platform: string, bundlePath: string): void {
  const options = [
    ['--platform', platform],
    ['--entry-file', 'index.js'],
    ['--dev', 'false'],
    // Gradle and Xcode also leave minification to hermesc.
    ['--minify', 'false'],
    ['--bundle-output', bundlePath],
    ['--sourcemap-output', `${bundlePath}.map`],
  ];
  execFileSync('react-native', ['bundle', ...options.flat()], { stdio: 'inherit' });
}

function assertNoDevModules(bundlePath: string): void {
  const sourceMap: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  const devDirectory = path.join(MOBILE_DIRECTORY, 'dev', path.sep);
  const devModules = sourceMap.sources.filter((source) => source.startsWith(devDirectory));
  if (devModules.length > 0) {
    throw new Error(`${bundlePath} contains development modules: ${devModules.join(', ')}`);
  }
}

function compileBytecode(bundlePath: string, bytecodePath: string): void {
  const args = ['-O', '-w', '-emit-binary', '-output-source-map', '-out', bytecodePath, bundlePath];
  // The Linux build of hermesc is x86-64 only, so Arm Linux runs it in an emulator.
  const emulator = process.env.HERMESC_EMULATOR;
  execFileSync(emulator ?? HERMESC_PATH, emulator ? [HERMESC_PATH, ...args] : args, {
    stdio: 'inherit',
  });
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
// One platform at a time: loading the Metro configuration truncates NativeWind's style files.
for (const platform of ['ios', 'android']) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.js`);
  const bytecodePath = path.join(OUTPUT_DIRECTORY, `${platform}.hbc`);
  bundleJavaScript(platform, bundlePath);
  assertNoDevModules(bundlePath);
  compileBytecode(bundlePath, bytecodePath);

  const byteCount = statSync(bytecodePath).size;
  if (byteCount > MAX_BYTECODE_BYTES) {
    throw new Error(
      `${bytecodePath} must be at most ${MAX_BYTECODE_BYTES} bytes, got ${byteCount}`,
    );
  }
  console.log(`${platform}: ${(byteCount / 1e6).toFixed(2)} MB of Hermes bytecode`);
}
