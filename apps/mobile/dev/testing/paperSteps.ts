import type { Paper } from '../../src/api/generated/types.gen';
import type { PaperDraft } from '../../src/domain/paperDraft';
import { draftSaved } from '../../src/store/papers/papersSlice';
import { entitlementReceived } from '../../src/store/premium/premiumSlice';
import type { FakeServices } from '../fakes/createFakeServices';
import { completeSignIn } from './accountSteps';
import type { DeviceSetup } from './device';
import { buildPaper } from './paperBuilders';
import { returnToForeground } from './premiumSteps';
import {
  launchApp,
  pressAfterDelay,
  pressAndWait,
  pressButton,
  pressControl,
  waitForDelivery,
} from './renderApp';
import { createSignedInDevice, EMAIL } from './syncSteps';

interface MemberSetup extends DeviceSetup {
  paper?: Paper;
  /** Stored without their papers, which the app downloads when it needs them. */
  drafts?: PaperDraft[];
  expiresAt?: string;
}

/** Launches with a stored entitlement, against a server that has `paper` (测试卷 by default). */
export async function launchAsMember({
  paper = buildPaper(),
  drafts = [],
  expiresAt = '2028-01-01T00:00:00.000Z',
  ...setup
}: MemberSetup = {}): Promise<FakeServices> {
  const { store, services } = await createSignedInDevice(setup);
  services.inMemoryServer.publishPaper(paper);
  services.inMemoryServer.grantPremium(EMAIL, expiresAt);
  store.dispatch(
    entitlementReceived({ premium: true, productId: null, expiresAt, source: 'store' }),
  );
  drafts.forEach((draft) => store.dispatch(draftSaved(draft)));
  return launchApp(services);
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

export async function leaveSection(): Promise<void> {
  await pressButton('关闭');
  await pressButton('暂时离开');
}

/** Ends the running section through the answer sheet; in the last section, this submits. */
export async function confirmSectionEnd(): Promise<void> {
  await pressButton('答题卡');
  await pressButton(/^(结束本科目|交卷)$/);
  await pressButton(/^确认/);
}

export async function startNextSection(): Promise<void> {
  await confirmSectionEnd();
  await pressAfterDelay('开始下一科目');
}

export async function expireSession(services: FakeServices): Promise<void> {
  services.inMemoryServer.expireTokens('access');
  services.inMemoryServer.expireTokens('refresh');
  await returnToForeground(services);
}

/** Starts on a paper's screen, and enters the login code of another member. */
export async function requestAccountSwitch(services: FakeServices): Promise<void> {
  const otherEmail = 'other@kotoha.test';
  services.inMemoryServer.grantPremium(otherEmail);
  await expireSession(services);
  await pressButton('重新登录');
  await completeSignIn(services, otherEmail);
}

export async function switchAccount(services: FakeServices): Promise<void> {
  await requestAccountSwitch(services);
  await pressAndWait('清除并登录');
  await waitForDelivery();
}
