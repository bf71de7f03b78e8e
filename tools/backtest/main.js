import { backtest } from './backtest';
import { InputError } from './inputError';

// A reader such as `head` may close the pipe early.
process.stdout.on('error', error => {
  if (error.code !== 'EPIPE') {
    throw error;
  }
});

try {
  // npm runs scripts in the project's root, and keeps the caller's folder in INIT_CWD.
  console.log(backtest(process.argv.slice(2), process.env.INIT_CWD ?? process.cwd()));
} catch (error) {
  if (!(error instanceof InputError)) {
    throw error;
  }
  console.error(`backtest: ${error.message}`);
  process.exitCode = 1;
}
