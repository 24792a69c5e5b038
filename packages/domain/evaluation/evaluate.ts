import { parseArgs } from 'node:util';
import {
  type EvaluationCase,
  FALSE_POSITIVE_CASES,
  POWER_CASES,
  REPEATED_ANALYSIS_CASE,
  type Target,
} from './evaluation-cases';
import { measureRates, METHODS, type Rates } from './measure-rates';

const COLUMNS = [
  { title: 'Scenario', width: 16 },
  { title: 'Days', width: 4 },
  { title: 'Factors', width: 7 },
  { title: 'likely or strong', width: 22 },
  { title: 'strong', width: 20 },
  { title: 't-test', width: 6 },
  { title: 'Largest gap', width: 11 },
];

const { values } = parseArgs({
  options: { users: { type: 'string', default: '2000' }, seed: { type: 'string', default: '1' } },
});
const userCount = parsePositiveInteger('--users', values.users);
const seed = parsePositiveInteger('--seed', values.seed);

console.log(`${userCount} simulated users per row, seed ${seed}`);
const missedTargetCount =
  evaluateCases('Users told a false pattern', FALSE_POSITIVE_CASES) +
  evaluateCases('Users told a true effect', POWER_CASES) +
  evaluateCases('Users told a false pattern in any of 26 weeks', [REPEATED_ANALYSIS_CASE]);
console.log(`\nMissed targets: ${missedTargetCount}`);
process.exitCode = missedTargetCount > 0 ? 1 : 0;

/** Prints one table row per case, and returns the number of missed targets. */
function evaluateCases(title: string, cases: EvaluationCase[]): number {
  console.log(`\n${title}\n`);
  printRow(COLUMNS.map((column) => column.title));
  printRow(COLUMNS.map(({ width }) => '-'.repeat(width)));
  let missedCount = 0;
  for (const { targets, ...experiment } of cases) {
    const rates = measureRates(experiment, userCount, seed);
    const { scenario, dayCount, factorCount } = experiment;
    printRow([scenario.name, `${dayCount}`, `${factorCount}`, ...formatRates(rates, targets)]);
    missedCount += targets.filter((target) => !isTargetMet(target, rates)).length;
  }
  return missedCount;
}

function isTargetMet({ method, operator, rate }: Target, rates: Rates): boolean {
  return operator === '≤' ? rates[method] <= rate : rates[method] >= rate;
}

function formatRates(rates: Rates, targets: Target[]): string[] {
  return METHODS.map((method) => {
    const percentage = `${(rates[method] * 100).toFixed(1)}%`.padStart(6);
    const target = targets.find((candidate) => candidate.method === method);
    if (!target) {
      return percentage;
    }
    const status = isTargetMet(target, rates) ? '' : ' MISSED';
    return `${percentage} (${target.operator} ${Math.round(target.rate * 100)}%)${status}`;
  });
}

function printRow(cells: string[]): void {
  const paddedCells = COLUMNS.map(({ width }, index) => cells[index]?.padEnd(width));
  console.log(`| ${paddedCells.join(' | ')} |`);
}

function parsePositiveInteger(optionName: string, text: string): number {
  if (!/^[1-9]\d*$/.test(text)) {
    throw new RangeError(`${optionName} must be a positive integer, received "${text}"`);
  }
  return Number(text);
}
