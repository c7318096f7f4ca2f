import { screen } from '@testing-library/react-native';

import type { FakeServices } from '../fakes/createFakeServices';
import type { DeviceSetup } from './device';
import { advanceTime, pressButton, renderApp } from './renderApp';

export async function startStudy(setup: DeviceSetup): Promise<FakeServices> {
  const services = await renderApp(setup);
  await pressButton(/开始学习/);
  return services;
}

/** Reveals the current card if it is hidden, reads it for one second and answers. */
export async function gradeCard(label: '认识' | '模糊' | '不认识'): Promise<void> {
  if (screen.queryByText('显示答案') !== null) {
    await pressButton('显示答案');
  }
  await advanceTime(1000);
  await pressButton(new RegExp(`^${label}，`));
}
