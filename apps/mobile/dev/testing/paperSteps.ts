import { act } from '@testing-library/react-native';

import type { Paper } from '../../src/api/generated/types.gen';
import type { PaperDraft } from '../../src/domain/paperDraft';
import { draftSaved } from '../../src/store/papers/papersSlice';
import { entitlementReceived } from '../../src/store/premium/premiumSlice';
import type { FakeServices } from '../fakes/createFakeServices';
import type { Device, DeviceSetup } from './device';
import { buildPaper } from './paperBuilders';
import { advanceTime, launchApp, pressButton, pressControl } from './renderApp';
import { createSignedInDevice, EMAIL } from './syncSteps';

interface MemberSetup extends DeviceSetup {
  paper?: Paper;
  /** Stored without their papers, which the app downloads when it needs them. */
  drafts?: PaperDraft[];
  expiresAt?: string;
}

/** A signed-in member's device, whose server has published `paper` (测试卷 by default). */
export async function createMemberDevice({
  paper = buildPaper(),
  drafts = [],
  expiresAt = '2028-01-01T00:00:00.000Z',
  ...setup
}: MemberSetup = {}): Promise<Device> {
  const device = await createSignedInDevice(setup);
  const { store, services } = device;
  services.inMemoryServer.publishPaper(paper);
  services.inMemoryServer.grantPremium(EMAIL, expiresAt);
  store.dispatch(
    entitlementReceived({ premium: true, productId: null, expiresAt, source: 'store' }),
  );
  drafts.forEach((draft) => store.dispatch(draftSaved(draft)));
  return device;
}

export async function launchAsMember(setup?: MemberSetup): Promise<FakeServices> {
  return launchApp((await createMemberDevice(setup)).services);
}

export async function openPaperList(setup?: MemberSetup): Promise<FakeServices> {
  const services = await launchAsMember(setup);
  await pressButton(/JLPT 试卷/);
  return services;
}

export async function openPaper(setup?: MemberSetup): Promise<FakeServices> {
  const services = await openPaperList(setup);
  await pressButton(/测试卷/);
  return services;
}

export async function startPaper(setup?: MemberSetup): Promise<FakeServices> {
  const services = await openPaper(setup);
  await pressButton('开始作答');
  return services;
}

export function chooseOption(option: string): Promise<void> {
  return pressControl('radio', option);
}

/** Ends the running section through the answer sheet; in the last section, this submits. */
export async function confirmSectionEnd(): Promise<void> {
  await pressButton('答题卡');
  await pressButton(/^(结束本科目|交卷)$/);
  await pressButton(/^确认/);
}

export async function startNextSection(): Promise<void> {
  await confirmSectionEnd();
  await pressButton('开始下一科目');
}

/** Returns the app to the foreground after `durationMs` in which no timer runs. */
export async function suspendApp(services: FakeServices, durationMs: number): Promise<void> {
  await act(async () => services.lifecycle.setForeground(false));
  jest.setSystemTime(Date.now() + durationMs);
  await act(async () => services.lifecycle.setForeground(true));
  await advanceTime(0);
}
