import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

export type LicensedComponent = {
  name: string;
  /** An SPDX identifier. */
  licenseId: string;
  copyright: string;
};

type Manifest = {
  name: string;
  license: string;
  author?: string | { name: string };
  dependencies?: Record<string, string>;
};

/** Runtime libraries declare these as dependencies, but they run only on the build machine. */
const BUILD_TOOL_PATTERN = /^(@babel\/(?!runtime$)|@expo\/|@types\/|babel-)/;
const BUILD_TOOL_NAMES = new Set([
  '@react-native/codegen',
  '@react-native/community-cli-plugin',
  '@react-native/gradle-plugin',
  'commander',
  'convert-source-map',
  'detect-indent',
  'expo-modules-autolinking',
  'fast-glob',
  'find-up',
  'metro-source-map',
  'node-html-parser',
  'picocolors',
  'plist',
  'prettier',
  'pretty-format',
  'react-devtools-core',
  'react-refresh',
  'sharp',
  'tinyglobby',
  'ts-dedent',
  'typeorm',
  'ws',
  'xml-formatter',
  'yargs',
]);

/** Excludes a template's placeholder and a sentence that starts with the word. */
const COPYRIGHT_LINE_PATTERN = /^[ \t]*Copyright (?!\[|\{|and ).+$/gm;
const CONTACT_DETAILS_PATTERN = /\s*(<[^>]*>|\([^)]*(@|:\/\/)[^)]*\))/g;

function readManifest(directory: string): Manifest {
  return JSON.parse(readFileSync(path.join(directory, 'package.json'), 'utf8'));
}

/** `require.resolve` cannot do this for a package whose `exports` omit package.json. */
function findPackageDirectory(name: string, fromDirectory: string): string {
  const candidate = path.join(fromDirectory, 'node_modules', name);
  return existsSync(candidate) || fromDirectory === '.'
    ? candidate
    : findPackageDirectory(name, path.dirname(fromDirectory));
}

function listDependencyDirectories(directory: string): string[] {
  return Object.keys(readManifest(directory).dependencies ?? {})
    .filter(
      name => !BUILD_TOOL_PATTERN.test(name) && !BUILD_TOOL_NAMES.has(name),
    )
    .map(name => findPackageDirectory(name, directory));
}

function readCopyrightLines(directory: string): string[] {
  const lines = readdirSync(directory)
    .filter(fileName => /^licen[cs]e/i.test(fileName))
    .map(fileName => readFileSync(path.join(directory, fileName), 'utf8'))
    .flatMap(text => text.match(COPYRIGHT_LINE_PATTERN) ?? []);
  return [...new Set(lines.map(line => line.trim()))];
}

function describePackage(directory: string): LicensedComponent {
  const { name, license, author = '' } = readManifest(directory);
  const authorName = typeof author === 'string' ? author : author.name;
  const copyright = readCopyrightLines(directory).join('\n') || authorName;
  return {
    name,
    licenseId: license.startsWith('(MIT OR ') ? 'MIT' : license,
    copyright: copyright.replace(CONTACT_DETAILS_PATTERN, ''),
  };
}

/** Returns the direct and transitive runtime dependencies, one for each name. */
export function listShippedPackages(): LicensedComponent[] {
  const directories = new Set(listDependencyDirectories('.'));
  // Iterating a Set also visits the entries that are added meanwhile.
  for (const directory of directories) {
    listDependencyDirectories(directory).forEach(entry =>
      directories.add(entry),
    );
  }
  const packagesByName = new Map(
    [...directories].map(describePackage).map(entry => [entry.name, entry]),
  );
  return [...packagesByName.values()];
}
