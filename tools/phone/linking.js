/** Checks that the native libraries are found, and that their interfaces generate. */
import { readdirSync } from 'node:fs';
import { basename, join } from 'node:path';
import { nativeDependencies, readJson } from './project.js';
import { REACT_NATIVE_CLI, runNode } from './run.js';

/** @typedef {import('./project.js').Platform} Platform */

/** @param {Platform} platform */
export function checkAutolinking(platform) {
  const { project, dependencies } = JSON.parse(runNode(REACT_NATIVE_CLI, 'config'));
  if (!project[platform]) {
    throw new Error(`React Native finds no ${platform} project.`);
  }
  const libraries = nativeDependencies();
  const unlinked = libraries.filter(name => !dependencies[name]?.platforms[platform]);
  if (unlinked.length > 0) {
    throw new Error(`Not autolinked: ${unlinked.join(', ')}`);
  }
  return `${libraries.length} libraries`;
}

/**
 * @param {Platform} platform
 * @param {string} scratch An empty folder.
 */
export function checkCodegen(platform, scratch) {
  runNode(REACT_NATIVE_CLI, 'codegen', '--platform', platform, '--outputPath', scratch);

  const generated = readdirSync(scratch, { recursive: true, encoding: 'utf8' }).map(file =>
    basename(file),
  );
  const specs = nativeDependencies().flatMap(
    name => readJson(join('node_modules', name, 'package.json')).codegenConfig?.name ?? [],
  );
  const missing = specs.filter(spec => !generated.includes(`${spec}.h`));
  if (missing.length > 0) {
    throw new Error(`Nothing generated for: ${missing.join(', ')}`);
  }
  return `${specs.length} interfaces`;
}
