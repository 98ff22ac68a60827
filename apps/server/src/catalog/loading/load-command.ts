import { SECOND_MS } from '@restaurant-list/core/time';
import { SetupError } from '../../command';
import type { Database } from '../../database/connection';
import type { LoadRequest } from './load-arguments';
import { loadSource, vacuumCatalog, type LoadReport } from './load-catalog';
import { startReplacement } from './replacement';

const PROGRESS_INTERVAL_MS = 2 * SECOND_MS;

/** Loads each source in turn, and reports progress and totals through `printLine`. */
export function runLoad(
  database: Database,
  { sources, shouldReplace }: LoadRequest,
  printLine: (line: string) => void,
): Promise<void> {
  // A replacement keeps its ids in a temporary table, which only one connection can see.
  return database.connection().execute(async (connection) => {
    const replacement = shouldReplace ? await startReplacement(connection) : undefined;
    for (const source of sources) {
      printLine(`Loading ${source.name}`);
      let lastProgressMs = performance.now();
      const report = await loadSource(database, source, async (progress, placeIds) => {
        await replacement?.keepPlaces(placeIds);
        if (performance.now() - lastProgressMs < PROGRESS_INTERVAL_MS) return;
        lastProgressMs = performance.now();
        printLine(`  ${formatCounts(progress)} so far`);
      });
      printReport(report, printLine);
      if (!hasValidRows(report)) {
        throw new SetupError(`${source.name} has no places or areas to load.`);
      }
    }

    if (replacement) {
      printLine(`Places removed: ${formatCount(await replacement.removeOtherPlaces())}`);
    }
    await vacuumCatalog(database);
    printLine('Done.');
  });
}

function printReport(report: LoadReport, printLine: (line: string) => void): void {
  printLine(`  ${formatCounts(report)}`);
  for (const error of report.errors) printLine(`  Skipped ${error}`);
  const unlistedCount = report.counts.invalid - report.errors.length;
  if (unlistedCount > 0) printLine(`  Skipped ${formatCount(unlistedCount)} more`);
}

function hasValidRows({ counts: { invalid, ...validCounts } }: LoadReport): boolean {
  return Object.values(validCounts).some((count) => count > 0);
}

function formatCounts({ counts }: LoadReport): string {
  const parts = Object.entries(counts)
    .filter(([, count]) => count > 0)
    .map(([outcome, count]) => `${formatCount(count)} ${outcome}`);
  return parts.join(', ') || '0 rows';
}

function formatCount(count: number): string {
  return count.toLocaleString('en-US');
}
