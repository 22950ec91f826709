import assert from 'node:assert/strict';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { project as openXcodeProject } from 'xcode';
import { dependencies } from '../package.json';
import { runNodeScript } from './runNodeScript';

type Platform = 'android' | 'ios';

const XCODE_PROJECT_PATH = 'ios/Steadyline.xcodeproj/project.pbxproj';

const NATIVE_ENTRY_PATTERNS: Record<Platform, RegExp> = {
  android: /^android$/,
  ios: /^ios$|\.podspec$/,
};

function listNativePackages(platform: Platform): string[] {
  return Object.keys(dependencies).filter(
    packageName =>
      packageName !== 'react-native' &&
      readdirSync(`node_modules/${packageName}`).some(entry =>
        NATIVE_ENTRY_PATTERNS[platform].test(entry),
      ),
  );
}

/** Runs the two commands that settings.gradle and the Podfile use. */
function listAutolinkedPackages(platform: Platform): string[] {
  const scriptPath = 'node_modules/expo/bin/autolinking';
  const expoPlatform = platform === 'ios' ? 'apple' : platform;
  const reactNativeConfig: { dependencies: object } = JSON.parse(
    runNodeScript(scriptPath, [
      'react-native-config',
      '--json',
      `--platform=${platform}`,
    ]),
  );
  const expoConfig: { modules: { packageName: string }[] } = JSON.parse(
    runNodeScript(scriptPath, [
      'resolve',
      '--json',
      `--platform=${expoPlatform}`,
    ]),
  );
  return [
    ...Object.keys(reactNativeConfig.dependencies),
    ...expoConfig.modules.map(expoModule => expoModule.packageName),
  ];
}

function checkAutolinking(platform: Platform): void {
  const nativePackages = listNativePackages(platform);
  const autolinkedPackages = listAutolinkedPackages(platform);
  for (const packageName of nativePackages) {
    assert(
      autolinkedPackages.includes(packageName),
      `Autolinking did not find ${packageName} for ${platform}.`,
    );
  }
  console.log(
    `${platform}: ${nativePackages.length} native packages autolinked`,
  );
}

function listCodegenNames(platform: Platform): string[] {
  return listNativePackages(platform).flatMap(packageName => {
    const manifest: { codegenConfig?: { name: string } } = JSON.parse(
      readFileSync(`node_modules/${packageName}/package.json`, 'utf8'),
    );
    return manifest.codegenConfig?.name ?? [];
  });
}

/** Returns the paths of the generated files. */
function runCodegen(platform: Platform): string[] {
  const temporaryDirectory = mkdtempSync(
    path.join(tmpdir(), 'steadyline-codegen-'),
  );
  const outputDirectory = path.join(temporaryDirectory, 'output');
  try {
    runNodeScript(
      'node_modules/react-native/scripts/generate-codegen-artifacts.js',
      [
        `--path=${process.cwd()}`,
        `--targetPlatform=${platform}`,
        `--outputPath=${outputDirectory}`,
        // Otherwise React Native's own specs are written into node_modules.
        '--forceOutputPath',
      ],
      // The script leaves a directory for each library in os.tmpdir(), which reads TEMP on Windows.
      { TMPDIR: temporaryDirectory, TEMP: temporaryDirectory },
    );
    return readdirSync(outputDirectory, { recursive: true, encoding: 'utf8' });
  } finally {
    rmSync(temporaryDirectory, { recursive: true });
  }
}

function checkCodegen(platform: Platform): void {
  const outputPaths = runCodegen(platform);
  const codegenNames = listCodegenNames(platform);
  for (const codegenName of codegenNames) {
    assert(
      outputPaths.some(outputPath => outputPath.includes(codegenName)),
      `Codegen wrote no ${platform} file for ${codegenName}.`,
    );
  }
  console.log(`${platform}: ${codegenNames.length} codegen specs generated`);
}

function checkXcodeProject(): void {
  openXcodeProject(XCODE_PROJECT_PATH).parseSync();
  console.log(`ios: ${XCODE_PROJECT_PATH} parsed`);
}

for (const platform of ['android', 'ios'] as const) {
  checkAutolinking(platform);
  checkCodegen(platform);
}
checkXcodeProject();
