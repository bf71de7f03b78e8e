import { resolve } from 'node:path';
import { InputError } from './inputError';
import { judgeRows } from './judgeRows';
import { readOptions, USAGE } from './options';
import { readRows } from './readRows';
import { figuresTable, rowsCsv } from './report';
import { score, WARM_UP_HOURS } from './score';

/**
 * @param {string[]} args The command line.
 * @param {string} cwd What a relative FILE is relative to.
 * @returns {string} What to print.
 */
export function backtest(args, cwd) {
  const { file, rows, help, isChosen } = readOptions(args);
  if (help) {
    return USAGE;
  }
  const all = judgeRows(readRows(resolve(cwd, file), { withState: !rows }));
  const chosen = all.filter(({ row }) => isChosen(row.hour.time));
  if (!chosen.length) {
    throw new InputError('no row falls on the chosen dates');
  }
  if (rows) {
    return rowsCsv(chosen);
  }
  const figures = score(chosen);
  if (figures.every(figure => !figure.hours)) {
    throw new InputError(
      `nothing to score: no dry, wet or frozen hour has ${WARM_UP_HOURS} unbroken hours before it`,
    );
  }
  return figuresTable(figures);
}
