import { act } from '@testing-library/react-native';

import type { FakeServices } from '../fakes/createFakeServices';
import type { DeviceSetup } from './device';
import { launchApp, pressAndWait, pressTab, suspendApp, waitForDelivery } from './renderApp';
import { createSignedInDevice, EMAIL } from './syncSteps';

export const BUY_LABEL = '购买 · ¥98 / 年';
export const UNLOCKED_BOOK_TEXT = '设为当前词书';

export async function launchSignedIn(setup?: DeviceSetup): Promise<FakeServices> {
  return launchApp((await createSignedInDevice(setup)).services);
}

/** The membership is on the server only, so the app reads it at launch. */
export async function launchWithMembership(
  expiresAt = '2028-01-08T01:00:00.000Z',
  setup?: DeviceSetup,
): Promise<FakeServices> {
  const { services } = await createSignedInDevice(setup);
  services.inMemoryServer.grantPremium(EMAIL, expiresAt);
  await launchApp(services);
  await waitForDelivery();
  return services;
}

/** Starts on any tab. Without a membership, it ends on the Paywall. */
export async function openPremiumBook(): Promise<void> {
  await pressTab('词库');
  await pressTab('J.TEST');
  await pressAndWait(/J\.TEST D-E 级词汇/);
}

export async function openPaywall(): Promise<FakeServices> {
  const services = await launchSignedIn();
  await openPremiumBook();
  return services;
}

export async function returnToForeground(services: FakeServices): Promise<void> {
  await suspendApp(services);
  await waitForDelivery();
}

export async function setDeviceOnline({ network }: FakeServices, isOnline: boolean): Promise<void> {
  await act(async () => network.setOnline(isOnline));
  await waitForDelivery();
}

export function countRequests({ inMemoryServer }: FakeServices, path: string): number {
  return inMemoryServer.requests.filter((request) => request.path === path).length;
}
