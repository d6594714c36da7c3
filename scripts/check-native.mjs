// Runs the steps of a native build that need no SDK: autolinking and React Native's codegen.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync, readdirSync } from 'node:fs';

const CODEGEN_SCRIPT = 'node_modules/react-native/scripts/generate-codegen-artifacts.js';
const XCODE_PROJECT_PATH = 'ios/Pindesk.xcodeproj/project.pbxproj';

const { dependencies, expo, version } = JSON.parse(readFileSync('package.json', 'utf8'));
const nativeLibraries = Object.keys(dependencies).filter(name =>
  existsSync(`node_modules/${name}/android`),
);

function runAutolinking(command, platform) {
  const output = execFileSync('node_modules/.bin/expo-modules-autolinking', [
    command,
    `--platform=${platform}`,
    '--json',
  ]);
  return JSON.parse(output);
}

function checkAutolinking(platform) {
  const handledLibraries = [
    ...Object.keys(runAutolinking('react-native-config', platform).dependencies),
    ...runAutolinking('resolve', platform).modules.map(module => module.packageName),
    ...(expo.autolinking[platform]?.exclude ?? []),
  ];
  const unlinkedLibraries = nativeLibraries.filter(name => !handledLibraries.includes(name));
  assert(
    unlinkedLibraries.length === 0,
    `Not linked on ${platform}: ${unlinkedLibraries.join(', ')}`,
  );
}

function checkCodegen(platform) {
  const outputDirectory = `build/codegen/${platform}`;
  execFileSync('node', [CODEGEN_SCRIPT, '-p', '.', '-t', platform, '-o', outputDirectory]);
  assert(readdirSync(outputDirectory).length > 0, `Codegen wrote nothing to ${outputDirectory}`);
}

for (const platform of ['android', 'ios']) {
  checkAutolinking(platform);
  checkCodegen(platform);
  console.log(`${platform}: autolinking and codegen pass`);
}

assert(
  readFileSync(XCODE_PROJECT_PATH, 'utf8').includes(`MARKETING_VERSION = ${version};`),
  `MARKETING_VERSION in ${XCODE_PROJECT_PATH} differs from version=${version} in package.json`,
);
