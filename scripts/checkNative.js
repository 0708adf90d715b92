// Checks everything about the phone builds that needs no phone SDK.
const assert = require('node:assert');
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');
const { dependencies } = require('../package.json');
const {
  getBundlePath,
  listBundleSources,
  OUTPUT_DIRECTORY,
  PLATFORMS,
  PROJECT_DIRECTORY,
} = require('./releaseBundles');

const MAX_BYTECODE_BYTES = 6_000_000;
// Gradle's default; ios/.xcode.env selects the same through SOURCEMAP_FILE.
const HERMESC_RELEASE_FLAGS = ['-O', '-output-source-map'];
const HERMESC_PATHS = {
  linux: 'linux64-bin/hermesc',
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function runNodeScript(scriptName, scriptArguments) {
  return execFileSync(
    process.execPath,
    [path.join('node_modules', scriptName), ...scriptArguments],
    {
      cwd: PROJECT_DIRECTORY,
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      encoding: 'utf8',
    },
  );
}

function checkBundle(platform) {
  const bundlePath = getBundlePath(platform);
  runNodeScript('expo/bin/cli', [
    'export:embed',
    ...['--platform', platform, '--dev', 'false', '--minify', 'false'],
    ...['--entry-file', 'index.js', '--bundle-output', bundlePath],
    ...['--sourcemap-output', `${bundlePath}.map`],
  ]);
  const sources = listBundleSources(platform);
  assert(
    sources.includes('src/App.js'),
    `Bundle lacks src/App.js: platform=${platform}`,
  );
  const developmentSources = sources.filter(source =>
    /^(dev|test-utils|node_modules\/react-native-web)\//.test(source),
  );
  assert.deepEqual(
    developmentSources,
    [],
    `Bundle contains development code: ${developmentSources}`,
  );
  return `${sources.length} modules, none from dev/`;
}

function checkBytecode(platform) {
  const bytecodePath = path.join(OUTPUT_DIRECTORY, `${platform}.hbc`);
  const hermescPath = path.join(
    PROJECT_DIRECTORY,
    'node_modules/hermes-compiler/hermesc',
    HERMESC_PATHS[process.platform],
  );
  execFileSync(hermescPath, [
    ...HERMESC_RELEASE_FLAGS,
    '-w',
    '-emit-binary',
    '-out',
    bytecodePath,
    getBundlePath(platform),
  ]);
  const { size } = fs.statSync(bytecodePath);
  assert(
    size <= MAX_BYTECODE_BYTES,
    `Bytecode too large: size=${size}, maximum=${MAX_BYTECODE_BYTES}`,
  );
  return `${(size / 1e6).toFixed(2)} MB of Hermes bytecode`;
}

function checkAutolinking(platform) {
  const runAutolinking = command =>
    JSON.parse(
      runNodeScript('expo/bin/autolinking', [
        command,
        '--platform',
        platform,
        '--json',
      ]),
    );
  const linkedNames = [
    ...Object.keys(runAutolinking('react-native-config').dependencies),
    ...runAutolinking('resolve').modules.map(module => module.packageName),
  ];
  const nativeNames = Object.keys(dependencies).filter(name =>
    fs.existsSync(
      path.join(PROJECT_DIRECTORY, 'node_modules', name, 'android'),
    ),
  );
  const unlinkedNames = nativeNames.filter(name => !linkedNames.includes(name));
  assert.deepEqual(unlinkedNames, [], `Not autolinked: ${unlinkedNames}`);
  return `${nativeNames.length} native libraries autolinked`;
}

function checkCodegen(platform) {
  const codegenDirectory = path.join(OUTPUT_DIRECTORY, `codegen-${platform}`);
  runNodeScript('react-native/scripts/generate-codegen-artifacts.js', [
    ...['--path', PROJECT_DIRECTORY, '--targetPlatform', platform],
    ...['--outputPath', codegenDirectory],
  ]);
  const entryCount = fs.readdirSync(codegenDirectory, {
    recursive: true,
  }).length;
  assert(entryCount > 0, `Codegen wrote nothing: platform=${platform}`);
  return `codegen wrote ${entryCount} files and directories`;
}

fs.rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
fs.mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const platform of PLATFORMS) {
  for (const runCheck of [
    checkBundle,
    checkBytecode,
    checkAutolinking,
    checkCodegen,
  ]) {
    console.log(`${platform}: ${runCheck(platform)}`);
  }
}
