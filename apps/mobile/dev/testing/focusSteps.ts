import { act } from '@testing-library/react-native';

import type { RemoteCommand } from '../../src/services/audio';
import type { FakeServices } from '../fakes/createFakeServices';
import type { DeviceSetup } from './device';
import { advanceTime, pressButton, pressControl, pressTab, renderApp } from './renderApp';

export async function openFocus(setup?: DeviceSetup): Promise<FakeServices> {
  const services = await renderApp(setup);
  await pressTab('专注');
  return services;
}

export async function startFocusTimer(setup?: DeviceSetup): Promise<FakeServices> {
  const services = await openFocus(setup);
  await pressButton('开始专注');
  return services;
}

export async function startRain(setup?: DeviceSetup): Promise<FakeServices> {
  const services = await openFocus(setup);
  await pressControl('radio', '雨声');
  return services;
}

/** Moves the clock without running a JavaScript timer, and then sends one tick of the player. */
export async function sendTickAfter(services: FakeServices, durationMs: number): Promise<void> {
  jest.setSystemTime(Date.now() + durationMs);
  act(() => services.audioPlayer.sendTick());
  await advanceTime(0);
}

export async function sendRemoteCommand(
  services: FakeServices,
  command: RemoteCommand,
): Promise<void> {
  act(() => services.audioPlayer.sendCommand(command));
  await advanceTime(0);
}
