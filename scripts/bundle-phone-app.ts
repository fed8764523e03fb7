import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'dist/phone';
const HERMES_COMPILERS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function getHermesCompilerPath(): string {
  const compiler = HERMES_COMPILERS[process.platform];
  if (!compiler) {
    throw new Error(`hermes-compiler has no binary for ${process.platform}.`);
  }
  return path.resolve('node_modules/hermes-compiler/hermesc', compiler);
}

function runMetro(platform: string, bundlePath: string): void {
  execFileSync(
    process.execPath,
    [
      'node_modules/react-native/cli.js',
      'bundle',
      '--entry-file=index.js',
      `--platform=${platform}`,
      '--dev=false',
      // As in the native release builds: Hermes does not need minified input.
      '--minify=false',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${bundlePath}.map`,
      `--assets-dest=${path.dirname(bundlePath)}`,
    ],
    { stdio: ['ignore', 'ignore', 'inherit'] },
  );
}

/** Fails if development or browser code is in the bundle. */
function checkSources(sourceMapPath: string): void {
  const { sources }: { sources: string[] } = JSON.parse(
    readFileSync(sourceMapPath, 'utf8'),
  );
  const forbiddenPrefixes = ['dev', 'web', 'src/device/browser'].map(
    directory => path.resolve(directory) + path.sep,
  );
  const forbiddenSources = sources.filter(source =>
    forbiddenPrefixes.some(prefix => source.startsWith(prefix)),
  );
  if (forbiddenSources.length > 0) {
    throw new Error(
      `The release bundle must not include ${forbiddenSources.join(', ')}.`,
    );
  }
}

function bundlePlatform(platform: string): void {
  const bundlePath = path.join(OUTPUT_DIRECTORY, platform, 'index.js');
  const bytecodePath = path.join(OUTPUT_DIRECTORY, platform, 'index.hbc');
  mkdirSync(path.dirname(bundlePath), { recursive: true });
  runMetro(platform, bundlePath);
  checkSources(`${bundlePath}.map`);
  execFileSync(
    getHermesCompilerPath(),
    ['-emit-binary', '-O', '-w', '-out', bytecodePath, bundlePath],
    { stdio: 'inherit' },
  );
  const megabytes = statSync(bytecodePath).size / 1e6;
  console.log(`${bytecodePath}: ${megabytes.toFixed(1)} MB`);
}

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
bundlePlatform('android');
bundlePlatform('ios');
