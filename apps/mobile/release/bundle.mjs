// Makes each system's release bundle as its native build would, and holds it to a size.
import { execFileSync } from 'node:child_process';
import { mkdirSync, statSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

const MOST_MEGABYTES = 5;
const HERMES_BINARIES = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const { resolve } = createRequire(import.meta.url);
const folderOf = (name) => path.dirname(resolve(`${name}/package.json`));
const cli = path.join(folderOf('react-native'), 'cli.js');
const hermesc = path.join(
  folderOf('hermes-compiler'),
  'hermesc',
  HERMES_BINARIES[process.platform],
);
// The compiler on npm has no build for Linux on Arm.
const hasCompiler = process.platform !== 'linux' || process.arch === 'x64';

const megabytesOf = (file) => statSync(file).size / 1e6;

function run(program, ...args) {
  execFileSync(program, args, { stdio: ['ignore', 'ignore', 'inherit'] });
}

mkdirSync('build', { recursive: true });
for (const platform of ['ios', 'android']) {
  const script = `build/${platform}.jsbundle`;
  const bytecode = `build/${platform}.hbc`;
  run(
    ...[process.execPath, cli, 'bundle', '--platform', platform, '--entry-file', 'index.js'],
    ...['--dev', 'false', '--minify', String(!hasCompiler)],
    ...['--bundle-output', script, '--assets-dest', 'build/assets'],
  );
  // A source map beside the bytecode keeps the debug tables out of it.
  if (hasCompiler)
    run(hermesc, '-emit-binary', '-O', '-w', '-output-source-map', '-out', bytecode, script);

  const size = megabytesOf(hasCompiler ? bytecode : script);
  const kind = hasCompiler
    ? 'Hermes bytecode'
    : `JavaScript, NOT compiled on ${process.arch} Linux`;
  console.log(`${platform}: ${size.toFixed(2)} MB of ${kind}`);
  if (size > MOST_MEGABYTES) {
    console.error(`The ${platform} bundle is over ${MOST_MEGABYTES} MB.`);
    process.exitCode = 1;
  }
}
