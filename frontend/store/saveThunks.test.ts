import { toStorageEntries } from '../../dev/sampleData/toStorageEntries';
import { buildDog, buildRun, buildRuns } from '../../test/support/builders';
import { launchStore } from '../../test/support/storeHarness';
import { classifyShow, saveDog, saveRecords, saveRun } from './saveThunks';
import { selectRun } from './selectors';

const dog = buildDog();

describe('a full free tier', () => {
  const runs = buildRuns(20, dog);
  const draft = buildRun(dog, { status: 'draft' });
  const log = { dogs: [{ ...dog, archived: true }], runs: [...runs, draft] };

  test.each([
    ['refuses a second dog, although the first is archived', saveDog(buildDog()), 'dogs'],
    ['refuses a 21st run', saveRun(buildRun(dog)), 'runs'],
    ['refuses to confirm a draft', saveRun({ ...draft, status: 'confirmed' }), 'runs'],
    ['refuses an import', saveRecords({ dogs: [], runs: buildRuns(2, dog) }), 'runs'],
    ['accepts a draft', saveRun(buildRun(dog, { status: 'draft' })), null],
    ['accepts an edited run', saveRun({ ...runs[0], notes: 'edited' }), null],
    ['accepts an edited dog', saveDog({ ...dog, grade: 4 }), null],
  ])('%s', async (_description, thunk, expectedLimit) => {
    const { store } = await launchStore(await toStorageEntries(log, { isUnlocked: false }));
    const logBefore = store.getState().log;
    expect(store.dispatch(thunk)).toBe(expectedLimit);
    expect(store.getState().log === logBefore).toBe(expectedLimit !== null);
  });
});

describe('the kind of a show', () => {
  const otherDog = buildDog({ grade: 6 });
  const buildShowRun = (fields, owner = dog) => buildRun(owner, { showName: 'Thornwick', ...fields });

  async function applyThunk(runs, thunk) {
    const { store } = await launchStore(await toStorageEntries({ dogs: [dog, otherDog], runs }));
    store.dispatch(thunk);
    return (run) => selectRun(store.getState(), run.id);
  }

  test.each([
    ['2025-06-15', 'kennelClub'],
    ['2025-09-01', null],
  ])('carries to a run on %s as %s', async (date, expectedKind) => {
    const laterRun = buildShowRun({ date, showName: 'THORNWICK' });
    const getStoredRun = await applyThunk(
      [buildShowRun({ date: '2025-06-14', showKind: 'kennelClub' })],
      saveRun(laterRun),
    );
    expect(getStoredRun(laterRun).showKind).toBe(expectedKind);
  });

  test('is corrected for the whole day by editing one run', async () => {
    const runs = [
      buildShowRun({ showKind: 'kennelClub' }),
      buildShowRun({ showKind: 'kennelClub' }, otherDog),
    ];
    const getStoredRun = await applyThunk(runs, saveRun({ ...runs[0], showKind: 'otherOrganiser' }));
    expect(getStoredRun(runs[1]).showKind).toBe('otherOrganiser');
  });

  test('is set for every day and dog of that show alone', async () => {
    const runs = [
      buildShowRun({}),
      buildShowRun({ date: '2025-06-15' }, otherDog),
      buildShowRun({ showName: 'Elmfield' }),
    ];
    const getStoredRun = await applyThunk(runs, classifyShow(runs[0], 'kennelClub', 2));
    expect(runs.map(getStoredRun)).toMatchObject([
      { showKind: 'kennelClub', grade: 2 },
      { showKind: 'kennelClub', grade: 6 },
      { showKind: null },
    ]);
  });
});
