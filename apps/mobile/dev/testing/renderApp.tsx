import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { App } from '../../src/App';
import type { FakeServices } from '../fakes/createFakeServices';
import { createDevice, type DeviceSetup } from './device';

/** React Query and the in-memory WebSocket each deliver their results from a timer. */
const DELIVERY_DELAY_MS = 50;

/** Runs the timers and promises of `durationMs`, and renders their result. */
export async function advanceTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export function waitForDelivery(): Promise<void> {
  return advanceTime(DELIVERY_DELAY_MS);
}

/** Launches the whole app on what `services` has stored. Needs `startFakeTime`. */
export async function launchApp(services: FakeServices): Promise<FakeServices> {
  render(<App services={services} />);
  // The first pass rehydrates and mounts Home; the second settles the requests that Home starts.
  await advanceTime(0);
  await advanceTime(0);
  return services;
}

/** Launches the app on a new device with `setup` stored. */
export async function renderApp(setup: DeviceSetup = {}): Promise<FakeServices> {
  return launchApp((await createDevice(setup)).services);
}

/** Kills the app and launches it again after `downtimeMs`. */
export async function restartApp(services: FakeServices, downtimeMs = 0): Promise<void> {
  screen.unmount();
  jest.setSystemTime(Date.now() + downtimeMs);
  await launchApp(services);
}

export async function setForeground(services: FakeServices, isForeground: boolean): Promise<void> {
  act(() => services.lifecycle.setForeground(isForeground));
  await advanceTime(0);
}

/** Spends `durationMs` in the background, where no JavaScript timer runs, and then returns. */
export async function suspendApp(services: FakeServices, durationMs = 0): Promise<void> {
  await setForeground(services, false);
  jest.setSystemTime(Date.now() + durationMs);
  await setForeground(services, true);
}

export async function pressControl(role: string, name: string | RegExp): Promise<void> {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime(0);
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressControl('button', name);
}

export async function pressAndWait(name: string | RegExp): Promise<void> {
  await pressButton(name);
  await waitForDelivery();
}

/** Waits one second first, which is longer than every guard against double taps. */
export async function pressAfterDelay(name: string | RegExp): Promise<void> {
  await advanceTime(1000);
  await pressButton(name);
}

export function pressTab(name: string | RegExp): Promise<void> {
  return pressControl('tab', name);
}

export async function typeText(label: string, text: string): Promise<void> {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime(0);
}

/** Call before the launch. Returns the function that presses Android's back button. */
export function spyOnBackButton(): () => Promise<void> {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  return async () => {
    await act(async () =>
      addListener.mock.calls.some(([, handleBack]) =>
        handleBack({ type: 'hardwareBackPress', timeStamp: 0 }),
      ),
    );
  };
}
