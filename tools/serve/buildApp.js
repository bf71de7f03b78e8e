import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { build, mergeConfig } from 'vite';
import config from '../../vite.config.js';

/**
 * Builds the browser app into a folder that lasts as long as the process. Building here, and not in
 * an install script, is what lets npm install the command globally from a git address.
 */
export async function buildApp() {
  const outDir = mkdtempSync(join(tmpdir(), 'motorcycle-weather-risk-'));
  process.on('exit', () => rmSync(outDir, { recursive: true, force: true }));
  process.on('SIGINT', () => process.exit());
  process.on('SIGTERM', () => process.exit());
  await build(mergeConfig(config, { configFile: false, logLevel: 'error', build: { outDir } }));
  return outDir;
}
