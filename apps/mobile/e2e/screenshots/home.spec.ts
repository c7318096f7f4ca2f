import { signedOut } from '../../src/store/account/accountSlice';
import { test } from '../support/screenshotTest';

const settings = { activeBookId: 'jlpt-n5', dailyNewGoal: 10 };

test('first launch', async ({ openApp, captureScreen }) => {
  await openApp();
  await captureScreen('home-first-launch');
});

test('with work to do', async ({ openApp, captureScreen }) => {
  await openApp({ settings, historyDayCount: 12 });
  await captureScreen('home');
});

test('with an exam plan', async ({ openApp, captureScreen }) => {
  const bookPlans = [
    { bookId: 'jlpt-n5', targetDate: '2027-07-04', startLesson: null, skipsKnownWords: false },
  ];
  await openApp({ settings: { ...settings, bookPlans }, historyDayCount: 12 });
  await captureScreen('home-exam-plan');
});

test('with a locked book', async ({ openApp, captureScreen }) => {
  await openApp({ settings: { activeBookId: 'exam203-core' } });
  await captureScreen('home-locked');
});

test('after the membership has expired', async ({ openApp, captureScreen }) => {
  await openApp({ account: 'expired', settings: { activeBookId: 'exam203-core' } });
  await captureScreen('home-membership-expired');
});

test('with a removed book', async ({ openApp, captureScreen }) => {
  await openApp({ settings: { activeBookId: 'removed-book' } });
  await captureScreen('home-book-removed');
});

test('after the session has expired', async ({ openApp, captureScreen }) => {
  await openApp({
    account: 'premium',
    settings: { activeBookId: 'exam203-core' },
    actions: [signedOut('sessionExpired')],
  });
  await captureScreen('home-session-expired');
});

test('offline before the download', async ({ openApp, captureScreen }) => {
  const app = await openApp({ settings });
  await app.evaluate(({ services }) => {
    services.cacheStorage.removeItem('books/jlpt-n5');
    services.network.setOnline(false);
  });
  await app.restart();
  await captureScreen('home-offline');
});

test('with unreadable storage', async ({ openApp, captureScreen }) => {
  const app = await openApp();
  await app.evaluate(({ services }) => services.progressStorage.setItem('cards/0', '{'));
  await app.restart();
  await captureScreen('storage-error');
});
