// `npm run check:release`: every check of the phone builds that needs neither Xcode nor the Android SDK.
import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { existsSync, mkdirSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';
import { ROOT_DIRECTORY } from '../stack/commands.mjs';

const PLATFORMS = ['android', 'ios'];
const OUTPUT_DIRECTORY = 'output/release';
const HERMES_COMPILER = `node_modules/hermes-compiler/hermesc/${
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin'
}/hermesc`;
// A release may hold its entry point, src/ and packages, except the browser's.
const RELEASE_MODULE =
  /^(__prelude__|index\.js|(app|package)\.json|(src|node_modules)\/.*)$/;
const BROWSER_MODULE = /node_modules\/(react-native-web|react-dom)\//;

const isForbiddenInRelease = modulePath =>
  !RELEASE_MODULE.test(modulePath) || BROWSER_MODULE.test(modulePath);

const readJson = filePath => JSON.parse(readFileSync(filePath, 'utf8'));

/** Returns the program's standard output. Its standard error goes to the terminal. */
const runProgram = (program, args) => {
  const { status, stdout } = spawnSync(program, args, {
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  assert.ok(status === 0, `${program} ${args.join(' ')} exited with ${status}`);
  return stdout;
};

const runReactNative = args =>
  runProgram('node_modules/.bin/react-native', args);

const checkAutolinking = () => {
  const { dependencies } = JSON.parse(runReactNative(['config']));
  const nativeNames = Object.keys(readJson('package.json').dependencies).filter(
    name => existsSync(`node_modules/${name}/android`),
  );
  for (const name of nativeNames) {
    for (const platform of PLATFORMS) {
      assert.ok(
        dependencies[name]?.platforms[platform],
        `${name} is not autolinked on ${platform}`,
      );
    }
  }
  console.log(`Autolinking: ${nativeNames.length} libraries on both platforms`);
};

const checkCodegen = () => {
  runProgram('node', [
    'node_modules/react-native/scripts/generate-codegen-artifacts.js',
    '--path=.',
    '--targetPlatform=all',
    `--outputPath=${OUTPUT_DIRECTORY}/codegen`,
  ]);
  console.log('Codegen: both platforms');
};

/** Bundles `entryFile`, compiles it to Hermes bytecode and returns the paths of its modules. */
const buildBundle = ({ platform, entryFile, isDebug }) => {
  const variant = isDebug ? 'debug' : 'release';
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}-${variant}.js`;
  runReactNative([
    'bundle',
    `--platform=${platform}`,
    `--entry-file=${entryFile}`,
    `--dev=${isDebug}`,
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${OUTPUT_DIRECTORY}/${platform}-assets`,
  ]);
  runProgram(HERMES_COMPILER, [
    '-w',
    isDebug ? '-O0' : '-O',
    '-emit-binary',
    `-out=${bundlePath}.hbc`,
    bundlePath,
  ]);
  return readJson(`${bundlePath}.map`)
    .sections.flatMap(section => section.map.sources)
    .map(source => path.relative('.', source));
};

const checkReleaseBundle = platform => {
  const modulePaths = buildBundle({
    platform,
    entryFile: 'index.js',
    isDebug: false,
  });
  const forbiddenModules = modulePaths.filter(isForbiddenInRelease);
  assert.ok(
    forbiddenModules.length === 0,
    `The ${platform} release bundle holds ${forbiddenModules.join(', ')}`,
  );
  console.log(
    `Release bundle for ${platform}: ${modulePaths.length} modules, none from dev/ or react-native-web`,
  );
};

// The debug bundle does hold dev/, so it also shows that the release check can detect it.
const checkDebugBundle = platform => {
  const modulePaths = buildBundle({
    platform,
    entryFile: 'dev/index.js',
    isDebug: true,
  });
  assert.ok(
    modulePaths.filter(isForbiddenInRelease).includes('dev/FakeBilling.js'),
    `dev/FakeBilling.js was not detected in the ${platform} debug bundle`,
  );
  console.log(`Debug bundle for ${platform}: ${modulePaths.length} modules`);
};

process.chdir(ROOT_DIRECTORY);
rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
checkAutolinking();
checkCodegen();
PLATFORMS.forEach(checkReleaseBundle);
// dev/ has no platform-specific file, so one platform suffices.
checkDebugBundle('ios');
