// Usage: bundle.mjs android|ios
// Builds the platform's Hermes release bundle into build/, and checks its content and size.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';

const MAX_BYTECODE_BYTES = 9_000_000;
const DEVELOPMENT_SOURCE = /^\/(dev|e2e|test)\/|\.test\.tsx?$|\/react-native-web\//;
const HERMESC_DIRECTORY = process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${HERMESC_DIRECTORY}/hermesc`;

// Hermes runs as a separate step, because the source map of --bytecode omits JSON modules.
function buildBundle(platform, outputDirectory) {
  const options = [
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${outputDirectory}/main.js`,
    `--sourcemap-output=${outputDirectory}/main.map`,
    `--assets-dest=${outputDirectory}`,
  ];
  execFileSync('scripts/expo.sh', ['export:embed', ...options], { stdio: 'inherit' });
}

function checkSources(sourceMapPath) {
  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  assert(
    sources.includes('/App.tsx'),
    `${sourceMapPath} does not list paths from the project root`,
  );

  const developmentSources = sources.filter(source => DEVELOPMENT_SOURCE.test(source));
  assert(
    developmentSources.length === 0,
    `${sourceMapPath} lists development files: ${developmentSources.join(', ')}`,
  );
}

function checkBytecode(scriptPath, bundlePath) {
  if (process.platform === 'linux' && process.arch !== 'x64') {
    console.warn(`${scriptPath} is not compiled: hermesc has no Linux build for ${process.arch}`);
    return;
  }

  execFileSync(HERMESC_PATH, [
    '-O',
    '-w',
    '-emit-binary',
    '-output-source-map',
    '-out',
    bundlePath,
    scriptPath,
  ]);
  const { size } = statSync(bundlePath);
  console.log(`${bundlePath}: ${size} bytes of bytecode, limit ${MAX_BYTECODE_BYTES}`);
  assert(size <= MAX_BYTECODE_BYTES, `${bundlePath} exceeds ${MAX_BYTECODE_BYTES} bytes`);
}

const [platform] = process.argv.slice(2);
const outputDirectory = `build/${platform}`;
buildBundle(platform, outputDirectory);
checkSources(`${outputDirectory}/main.map`);
checkBytecode(`${outputDirectory}/main.js`, `${outputDirectory}/main.jsbundle`);
