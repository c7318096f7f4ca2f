import type { FakeServices } from '../fakes/createFakeServices';
import type { DeviceSetup } from './device';
import { pressTab, renderApp } from './renderApp';

export async function openStats(setup: DeviceSetup = {}): Promise<FakeServices> {
  const services = await renderApp(setup);
  await pressTab('统计');
  return services;
}
