import type { CustomWord } from '../../src/api/generated/types.gen';
import { selectCustomWords } from '../../src/store/records/recordSelectors';
import type { FakeServices } from '../fakes/createFakeServices';
import { type DeviceSetup, readStoredState } from './device';
import { pressButton, renderApp } from './renderApp';

export async function openCustomWords(setup?: DeviceSetup): Promise<FakeServices> {
  const services = await renderApp(setup);
  await pressButton(/我的单词/);
  return services;
}

export async function readCustomWords(services: FakeServices): Promise<CustomWord[]> {
  return selectCustomWords(await readStoredState(services));
}
