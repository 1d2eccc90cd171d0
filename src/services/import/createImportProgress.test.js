import { createSettableClock } from '../../../dev/createSettableClock';
import { createImportProgress } from './createImportProgress';

const ARCHIVE = { name: 'export.zip', size: 1_000_000 };

function startArchive(entryCount) {
  const clock = createSettableClock({ now: new Date(0), isTicking: false });
  const progress = createImportProgress(clock);
  progress.startRun();
  progress.addPickedFiles([ARCHIVE]);
  progress.expandArchive(entryCount);
  return { clock, progress };
}

test('the entries of an archive replace it in fileCount', () => {
  expect(startArchive(40).progress.getSnapshot().fileCount).toBe(40);
});

test('remainingSec is 30 when a quarter of the work took 10 s', () => {
  const { clock, progress } = startArchive(4);
  progress.addResult(ARCHIVE, 0.25, { status: 'saved' });
  clock.setNow(10_000);
  expect(progress.getSnapshot()).toMatchObject({ fraction: 0.25, remainingSec: 30 });
});

test('remainingSec is null during the first 3 s', () => {
  const { clock, progress } = startArchive(4);
  progress.addResult(ARCHIVE, 0.25, { status: 'saved' });
  clock.setNow(2999);
  expect(progress.getSnapshot().remainingSec).toBeNull();
});

test('a skipped entry is counted but not listed', () => {
  const { progress } = startArchive(4);
  progress.addResult(ARCHIVE, 0.25, { status: 'skipped' });
  expect(progress.getSnapshot()).toMatchObject({ counts: { skipped: 1 }, results: [] });
});
