import { spawnSync } from 'node:child_process';

export const REACT_NATIVE_CLI = 'node_modules/react-native/cli.js';

/**
 * Runs a program quietly, and throws with all its output if it fails.
 * @param {string} program
 * @param {string[]} args
 * @returns {string} Its standard output.
 */
export function run(program, args) {
  const { error, status, stdout, stderr } = spawnSync(program, args, {
    encoding: 'utf8',
    maxBuffer: Infinity,
  });
  if (error || status !== 0) {
    throw new Error(`${program} ${args.join(' ')} failed:\n${error?.message ?? stdout + stderr}`);
  }
  return stdout;
}

/** @param {string[]} args */
export const runNode = (...args) => run(process.execPath, args);
