import { syncRequested } from '../../src/store/sync/syncActivitySlice';
import { startLiveUpdates } from '../../src/sync/startLiveUpdates';
import { startSync } from '../../src/sync/startSync';
import { createFakeNetwork } from '../fakes/device';
import type { InMemoryServer } from '../server/createInMemoryServer';
import { connectThroughNetwork, type Faults, injectFaults } from '../server/faults';
import type { Device } from './device';
import { createSignedInDevice, restartDevice } from './syncSteps';

const LATENCY_MS = 300;

/** A signed-in device that runs the sync tasks, and whose process can be killed. */
export interface UnreliableDevice {
  /** The current process; a restart replaces it. */
  readonly runtime: Device;
  faults: Faults;
  restart(): Promise<void>;
  /** Starts a sync, kills the process after `writeCount` storage writes, and restarts it. */
  killDuringSync(writeCount: number): Promise<void>;
}

interface AppProcess {
  runtime: Device;
  kill(): void;
  killAfterWrites(writeCount: number): void;
}

/** Promises of a killed process still run, so it loses access to the storage and the network. */
async function startProcess(device: Device, faults: Faults): Promise<AppProcess> {
  const { progressStorage, server } = device.services;
  const processNetwork = createFakeNetwork();
  let remainingWriteCount = Infinity;

  function kill(): void {
    remainingWriteCount = 0;
    stopFunctions.forEach((stopTask) => stopTask());
    processNetwork.setOnline(false);
  }

  function guardWrite(write: () => void): void {
    if (remainingWriteCount === 0) {
      processNetwork.setOnline(false);
    } else {
      remainingWriteCount -= 1;
      write();
    }
  }

  const runtime = await restartDevice({
    ...device,
    services: {
      ...device.services,
      server: injectFaults(connectThroughNetwork(server, processNetwork), () => faults),
      progressStorage: {
        ...progressStorage,
        setItem: (key, value) => guardWrite(() => progressStorage.setItem(key, value)),
        removeItem: (key) => guardWrite(() => progressStorage.removeItem(key)),
      },
    },
  });
  const stopFunctions = [startSync(runtime), startLiveUpdates(runtime)];
  return {
    runtime,
    kill,
    killAfterWrites(writeCount) {
      remainingWriteCount = writeCount;
    },
  };
}

export async function launchUnreliableDevice(
  inMemoryServer: InMemoryServer,
): Promise<UnreliableDevice> {
  const device = await createSignedInDevice({ services: { inMemoryServer } });
  const faults: Faults = { latencyMs: LATENCY_MS };
  let appProcess = await startProcess(device, faults);

  async function restart(): Promise<void> {
    appProcess.kill();
    appProcess = await startProcess(device, faults);
  }

  return {
    get runtime() {
      return appProcess.runtime;
    },
    faults,
    restart,
    async killDuringSync(writeCount) {
      appProcess.killAfterWrites(writeCount);
      appProcess.runtime.store.dispatch(syncRequested());
      await jest.advanceTimersByTimeAsync(10 * LATENCY_MS);
      await restart();
    },
  };
}
