/** Runs the steps of a phone build that need no SDK: `npm run check:phones`. */
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { checkBundle } from './bundle.js';
import { checkAutolinking, checkCodegen } from './linking.js';
import { PLATFORMS } from './project.js';

/** Each returns a summary, or throws. */
const checks = { autolinking: checkAutolinking, codegen: checkCodegen, bundle: checkBundle };

process.chdir(fileURLToPath(new URL('../..', import.meta.url)));

for (const [name, check] of Object.entries(checks)) {
  for (const platform of PLATFORMS) {
    const scratch = mkdtempSync(join(tmpdir(), 'phone-check-'));
    try {
      console.log(`ok    ${platform} ${name}: ${check(platform, scratch)}`);
    } catch (error) {
      console.error(`FAIL  ${platform} ${name}: ${error instanceof Error ? error.message : error}`);
      process.exitCode = 1;
    } finally {
      rmSync(scratch, { recursive: true, force: true });
    }
  }
}
