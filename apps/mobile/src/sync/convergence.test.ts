import fc from 'fast-check';

import { createInMemoryServer } from '../../dev/server/createInMemoryServer';
import { buildCustomWord, buildWords } from '../../dev/testing/builders';
import { startFakeTime } from '../../dev/testing/device';
import { answerWord, EMAIL } from '../../dev/testing/syncSteps';
import { launchUnreliableDevice, type UnreliableDevice } from '../../dev/testing/unreliableDevice';
import { COLLECTION_NAMES, type CollectionRecord, getRecordId } from '../domain/records';
import { convertCustomWord } from '../domain/studyWord';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../domain/time';
import { findRecord, listRecords } from '../store/records/collection';
import { selectCards, selectStudyLogs } from '../store/records/recordSelectors';
import { saveRecords } from '../store/records/recordThunks';
import type { RootState } from '../store/rootReducer';
import { saveSettings } from '../store/settings/settingsThunks';
import { deleteCustomWords } from '../store/words/customWordThunks';

const RUN_OPTIONS = { seed: 1, numRuns: 40 };
const TEST_TIMEOUT_MS = 300_000;

/** Few records, so that most edits conflict. */
const bookWords = buildWords(3);
const customWords = [1, 2, 3].map((digit) =>
  buildCustomWord({ id: `00000000-0000-4000-8000-00000000000${digit}` }),
);

type Operation = (device: UnreliableDevice) => unknown;

/** Labels the operation, so that a counterexample is readable. */
function defineOperation<Input>(
  name: string,
  inputs: fc.Arbitrary<Input>,
  run: (device: UnreliableDevice, input: Input) => unknown,
): fc.Arbitrary<Operation> {
  return inputs.map((input) =>
    Object.assign((device: UnreliableDevice) => run(device, input), {
      [fc.toStringMethod]: () => `${name} ${JSON.stringify(input)}`,
    }),
  );
}

function hasCustomWord({ runtime }: UnreliableDevice, wordId: string) {
  return findRecord(runtime.store.getState().records.customWords, wordId)?.deleted === false;
}

const grades = fc.constantFrom('know', 'vague', 'dontKnow');
const anyCustomWord = fc.constantFrom(...customWords);

const operations = [
  defineOperation('answer', fc.tuple(fc.constantFrom(...bookWords), grades), (device, input) =>
    answerWord(device.runtime, ...input),
  ),
  defineOperation(
    'answerCustomWord',
    anyCustomWord,
    (device, word) =>
      hasCustomWord(device, word.id) && answerWord(device.runtime, convertCustomWord(word), 'know'),
  ),
  defineOperation(
    'editCustomWord',
    fc.tuple(anyCustomWord, fc.nat()),
    (device, [word, note]) =>
      hasCustomWord(device, word.id) &&
      device.runtime.store.dispatch(saveRecords({ customWords: [{ ...word, note: `${note}` }] })),
  ),
  defineOperation(
    'deleteCustomWord',
    anyCustomWord,
    (device, word) =>
      hasCustomWord(device, word.id) && device.runtime.store.dispatch(deleteCustomWords([word])),
  ),
  defineOperation('setGoal', fc.integer({ min: 5, max: 200 }), (device, dailyNewGoal) =>
    device.runtime.store.dispatch(saveSettings({ dailyNewGoal })),
  ),
  defineOperation('setOnline', fc.boolean(), (device, isOnline) =>
    device.runtime.services.network.setOnline(isOnline),
  ),
  defineOperation('dropResponses', fc.boolean(), (device, dropsResponses) => {
    device.faults.dropsResponses = dropsResponses;
  }),
  defineOperation('restart', fc.constant(null), (device) => device.restart()),
  defineOperation('killDuringSync', fc.nat(8), (device, writeCount) =>
    device.killDuringSync(writeCount),
  ),
];

const changeClock = defineOperation(
  'setClockOffset',
  fc.constantFrom(-DAY_MS, 0, 4 * MINUTE_MS, DAY_MS),
  (device, offsetMs) => device.runtime.services.clock.setOffsetMs(offsetMs),
);

function createScenarios(operationChoices: fc.Arbitrary<Operation>[]) {
  const step = fc.record({
    deviceIndex: fc.nat(2),
    operation: fc.oneof(...operationChoices),
    delayMs: fc.constantFrom(0, 100, 2100, 2400, 20_000),
  });
  return fc.array(step, { maxLength: 80, size: 'max' });
}

interface Step {
  deviceIndex: number;
  operation: Operation;
  delayMs: number;
}

/** Runs `steps`, removes every fault, and waits for the background tasks alone to finish. */
async function runScenario(steps: Step[]) {
  startFakeTime();
  const server = createInMemoryServer({ content: { books: [], papers: [] }, pullPageSize: 4 });
  server.pushRecords(EMAIL, { customWords });
  const devices = await Promise.all([1, 2, 3].map(() => launchUnreliableDevice(server)));
  const visitedStates: RootState[] = [];

  for (const { deviceIndex, operation, delayMs } of steps) {
    const device = devices[deviceIndex]!;
    await operation(device);
    visitedStates.push(device.runtime.store.getState());
    await jest.advanceTimersByTimeAsync(delayMs);
  }
  for (const device of devices) {
    device.faults.dropsResponses = false;
    device.runtime.services.network.setOnline(true);
  }
  await jest.advanceTimersByTimeAsync(HOUR_MS);

  return {
    visitedStates,
    finalStates: devices.map(({ runtime }) => runtime.store.getState()),
    serverRecords: server.getRecords(EMAIL),
  };
}

function indexRecords(records: CollectionRecord[]) {
  return Object.fromEntries(records.map((record) => [getRecordId(record), record]));
}

test(
  'three devices converge on the server state with every log, whatever their clocks',
  async () => {
    const scenarios = createScenarios([...operations, changeClock]);
    const property = fc.asyncProperty(scenarios, async (steps) => {
      const { visitedStates, finalStates, serverRecords } = await runScenario(steps);

      for (const { records, settings } of finalStates) {
        expect(settings).toMatchObject({ ...serverRecords.settings, syncStatus: 'synced' });
        for (const name of COLLECTION_NAMES) {
          const expected = serverRecords[name]
            .filter((record) => !('deleted' in record && record.deleted))
            .map((record) => ({ ...record, syncStatus: 'synced' }));
          expect(indexRecords(listRecords<CollectionRecord>(records[name]))).toEqual(
            indexRecords(expected),
          );
        }
      }
      expect(new Set(serverRecords.studyLogs.map(getRecordId))).toEqual(
        new Set(visitedStates.flatMap((state) => selectStudyLogs(state).map(getRecordId))),
      );
    });
    await fc.assert(property, RUN_OPTIONS);
  },
  TEST_TIMEOUT_MS,
);

test(
  'with accurate clocks, the server ends with the latest version that any device ever had',
  async () => {
    const property = fc.asyncProperty(createScenarios(operations), async (steps) => {
      const { visitedStates, serverRecords } = await runScenario(steps);
      const finalRecords = indexRecords([...serverRecords.cards, ...serverRecords.customWords]);

      const lostRecords = visitedStates
        .flatMap((state) => [
          ...selectCards(state).filter((card) => !card.isCustom),
          ...listRecords(state.records.customWords),
        ])
        .filter(
          (record) => record.updatedAt > (finalRecords[getRecordId(record)]?.updatedAt ?? ''),
        );
      expect(lostRecords).toEqual([]);
    });
    await fc.assert(property, RUN_OPTIONS);
  },
  TEST_TIMEOUT_MS,
);
