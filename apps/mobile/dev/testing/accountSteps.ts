import type { FakeServices } from '../fakes/createFakeServices';
import type { DeviceSetup } from './device';
import { launchApp, pressAndWait, pressButton, typeText, waitForDelivery } from './renderApp';
import { createSignedInDevice, EMAIL } from './syncSteps';

/** Launches the app and opens the SignIn screen from Settings. */
export async function openSignIn(services: FakeServices): Promise<FakeServices> {
  await launchApp(services);
  await pressButton('设置');
  await pressButton(/^(重新)?登录$/);
  return services;
}

export async function openSignedInSettings(setup: DeviceSetup = {}): Promise<FakeServices> {
  const { services } = await createSignedInDevice(setup);
  await launchApp(services);
  await pressButton('设置');
  return services;
}

export async function submitEmail(email = EMAIL): Promise<void> {
  await typeText('邮箱', email);
  await pressAndWait('获取验证码');
}

export async function submitCode(code: string): Promise<void> {
  await typeText('验证码', code);
  await waitForDelivery();
}

/** Starts on the SignIn screen. */
export async function completeSignIn(services: FakeServices, email = EMAIL): Promise<void> {
  await submitEmail(email);
  await submitCode(services.inMemoryServer.getLoginCode(email));
}
