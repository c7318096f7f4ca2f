import { YEARLY_PRODUCT_ID } from '../../../dev/fakes/billing';
import { pauseVerification } from '../../../dev/server/pauseVerification';
import {
  createDevice,
  type Device,
  readStoredState,
  startFakeTime,
} from '../../../dev/testing/device';
import {
  countRequests,
  returnToForeground,
  setDeviceOnline,
} from '../../../dev/testing/premiumSteps';
import { advanceTime } from '../../../dev/testing/renderApp';
import {
  createSignedInDevice,
  EMAIL,
  restartDevice,
  signInDevice,
} from '../../../dev/testing/syncSteps';
import { signOut } from '../account/accountThunks';
import { selectBookContent } from '../content/contentSlice';
import { entitlementChanged } from '../sync/liveUpdatesSlice';
import { selectEntitlement, selectIsPremium, selectVerificationStatus } from './premiumSlice';
import { purchasePlan } from './purchaseThunks';
import { startEntitlementUpdates } from './startEntitlementUpdates';

const OTHER_EMAIL = 'other@kotoha.test';
const RECEIPTS_PATH = '/billing/receipts';
const UPLOAD_FAULT = { errorStatus: 500, pathPattern: /billing/ } as const;

/** No WebSocket is open, so every result arrives by a request of the task. */
async function startUpdates(existingDevice?: Device) {
  const device = existingDevice ?? (await createSignedInDevice());
  const stopUpdates = startEntitlementUpdates(device);
  await advanceTime(0);
  return { ...device, stopUpdates, server: device.services.inMemoryServer };
}

async function startWithPausedVerification() {
  const device = await createSignedInDevice();
  const resumeVerification = pauseVerification(device.services);
  const httpAdapter = jest.fn(device.services.server.httpAdapter);
  device.services.server.httpAdapter = httpAdapter;
  return { ...(await startUpdates(await restartDevice(device))), httpAdapter, resumeVerification };
}

async function purchaseYearlyPlan({ store }: Device) {
  await store.dispatch(purchasePlan(YEARLY_PRODUCT_ID, store.getState().account.owner!.id));
  await advanceTime(0);
}

async function switchAccount(device: Device, email: string) {
  await signInDevice(device, email);
  await advanceTime(0);
}

function getIsPremium({ store }: Device) {
  return selectIsPremium(store.getState());
}

beforeEach(startFakeTime);

describe('the Entitlement', () => {
  test.each<[string, (device: Device) => unknown]>([
    ['foreground', ({ services }) => returnToForeground(services)],
    ['sign-in', (device) => signInDevice(device)],
    ['a change notification', ({ store }) => store.dispatch(entitlementChanged())],
    [
      'reconnect',
      ({ services }) =>
        setDeviceOnline(services, false).then(() => setDeviceOnline(services, true)),
    ],
  ])('is read on %s', async (_name, triggerUpdate) => {
    const device = await startUpdates();
    device.server.grantPremium(EMAIL);

    await triggerUpdate(device);
    await advanceTime(0);

    expect(getIsPremium(device)).toBe(true);
  });

  test('is not requested while signed out', async () => {
    const { services } = await startUpdates(await createDevice());

    await returnToForeground(services);

    expect(countRequests(services, '/entitlement')).toBe(0);
  });

  test('is requested again after a failure', async () => {
    const device = await startUpdates();
    device.server.grantPremium(EMAIL);
    device.server.setFaults({ errorStatus: 500 });
    await returnToForeground(device.services);
    device.server.setFaults({});

    await advanceTime(1000);

    expect(getIsPremium(device)).toBe(true);
  });

  test('is discarded when it arrives after a sign-out', async () => {
    const { server, services, store } = await startUpdates();
    server.grantPremium(EMAIL);
    server.setFaults({ latencyMs: 1000 });
    await returnToForeground(services);

    store.dispatch(signOut());
    await advanceTime(1000);

    expect(selectEntitlement(store.getState())).toBeNull();
  });

  test('starts the download of a locked active book', async () => {
    const setup = { settings: { activeBookId: 'jtest-d-e' } };
    const { server, services, store } = await startUpdates(await createSignedInDevice(setup));
    server.grantPremium(EMAIL);

    await returnToForeground(services);

    expect(selectBookContent(store.getState(), 'jtest-d-e')?.bookId).toBe('jtest-d-e');
  });
});

describe('a receipt', () => {
  test('is on disk before it reaches the server', async () => {
    const device = await startUpdates();
    device.server.setFaults({ latencyMs: 1000, pathPattern: /billing/ });

    await purchaseYearlyPlan(device);

    expect((await readStoredState(device.services)).premium.storedReceipt).toMatchObject({
      productId: 'com.kotoha.app.premium.yearly',
      status: 'queued',
    });
  });

  test('is polled until it is verified', async () => {
    const device = await startUpdates();

    await purchaseYearlyPlan(device);
    await advanceTime(60_000);

    expect(countRequests(device.services, RECEIPTS_PATH)).toBe(2);
  });

  test('is removed once it is verified', async () => {
    const device = await startUpdates();

    await purchaseYearlyPlan(device);
    await advanceTime(60_000);

    expect(device.store.getState().premium.storedReceipt).toBeNull();
  });

  test('unlocks through polling when its verification is slow', async () => {
    const device = await startWithPausedVerification();
    await purchaseYearlyPlan(device);
    await advanceTime(5000);

    device.resumeVerification();
    await advanceTime(2000);

    expect(getIsPremium(device)).toBe(true);
  });

  test('is polled at most 5 times after its upload', async () => {
    const device = await startWithPausedVerification();

    await purchaseYearlyPlan(device);
    await advanceTime(600_000);

    const uploads = device.httpAdapter.mock.calls.filter(([{ url }]) => url === RECEIPTS_PATH);
    expect(uploads).toHaveLength(6);
  });

  test('is not polled after the task stops', async () => {
    const device = await startUpdates();
    await purchaseYearlyPlan(device);

    device.stopUpdates();
    await advanceTime(60_000);

    expect(countRequests(device.services, RECEIPTS_PATH)).toBe(1);
  });

  test('that belongs to another account is uploaded only once', async () => {
    const device = await startUpdates();
    await purchaseYearlyPlan(device);
    await advanceTime(1000);
    device.server.requests.length = 0;

    await switchAccount(device, OTHER_EMAIL);
    await returnToForeground(device.services);

    expect(selectVerificationStatus(device.store.getState())).toBe('claimed');
    expect(countRequests(device.services, RECEIPTS_PATH)).toBe(1);
  });
});

describe('a receipt whose upload failed', () => {
  async function failUploadAndSwitchAccount() {
    const device = await startUpdates();
    device.server.setFaults(UPLOAD_FAULT);
    await purchaseYearlyPlan(device);
    device.server.setFaults({});
    await switchAccount(device, OTHER_EMAIL);
    await advanceTime(60_000);
    return device;
  }

  test('is not uploaded for another account', async () => {
    const { services } = await failUploadAndSwitchAccount();

    await returnToForeground(services);

    expect(countRequests(services, RECEIPTS_PATH)).toBe(0);
  });

  test('is uploaded when its buyer signs in again', async () => {
    const device = await failUploadAndSwitchAccount();

    await switchAccount(device, EMAIL);

    expect(getIsPremium(device)).toBe(true);
  });
});

describe("the store's receipt", () => {
  test('is uploaded on foreground when it renews the membership', async () => {
    const { server, services, store } = await startUpdates();
    server.grantPremium(EMAIL, '2027-01-09T01:00:00.000Z');
    await services.billing.purchase(YEARLY_PRODUCT_ID);

    await returnToForeground(services);

    expect(selectEntitlement(store.getState())?.expiresAt).toBe('2028-01-08T01:00:00.000Z');
  });

  test('is not uploaded when the server has the same expiry', async () => {
    const { server, services } = await startUpdates();
    server.grantPremium(EMAIL, '2028-01-08T01:00:00.000Z');
    await services.billing.purchase(YEARLY_PRODUCT_ID);

    await returnToForeground(services);

    expect(countRequests(services, RECEIPTS_PATH)).toBe(0);
  });

  test("is not uploaded for another account than the pending purchase's buyer", async () => {
    const device = await startUpdates();
    device.services.billing.setOutcome('pending');
    await purchaseYearlyPlan(device);
    device.services.billing.completePendingPurchase();

    await switchAccount(device, OTHER_EMAIL);

    expect(countRequests(device.services, RECEIPTS_PATH)).toBe(0);
  });
});

describe('a purchase that a kill interrupted', () => {
  async function killDuringPayment() {
    const device = await createSignedInDevice();
    const { billing } = device.services;
    jest.spyOn(billing, 'purchase').mockReturnValueOnce(new Promise(() => {}));
    purchaseYearlyPlan(device);
    await advanceTime(0);
    await billing.purchase(YEARLY_PRODUCT_ID);
    return restartDevice(device);
  }

  test('is uploaded at the next launch', async () => {
    const device = await startUpdates(await killDuringPayment());

    expect(getIsPremium(device)).toBe(true);
  });

  test('is not uploaded for another account', async () => {
    const device = await killDuringPayment();
    await switchAccount(device, OTHER_EMAIL);

    await startUpdates(device);

    expect(countRequests(device.services, RECEIPTS_PATH)).toBe(0);
  });
});

test.each(['cancelled', 'failed', 'unavailable'] as const)(
  "a purchase with the outcome %s keeps the buyer of another account's pending purchase",
  async (outcome) => {
    const device = await startUpdates();
    const { billing } = device.services;
    billing.setOutcome('pending');
    await purchaseYearlyPlan(device);
    await switchAccount(device, OTHER_EMAIL);
    billing.setOutcome(outcome);
    await Promise.allSettled([purchaseYearlyPlan(device)]);

    billing.setOutcome('success');
    billing.completePendingPurchase();
    await returnToForeground(device.services);

    expect(countRequests(device.services, RECEIPTS_PATH)).toBe(0);
  },
);
