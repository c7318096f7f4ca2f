import { screen } from '@testing-library/react-native';

import { startFakeTime } from '../../../dev/testing/device';
import { pressTab } from '../../../dev/testing/renderApp';
import { buildFocusSession } from '../../../dev/testing/statsBuilders';
import { openStats } from '../../../dev/testing/statsSteps';

beforeEach(startFakeTime);

test('the Day view shows the focus minutes of today', async () => {
  await openStats({ focusSessions: [buildFocusSession('2027-01-08T08:00+08:00', 1)] });

  await pressTab('日');

  expect(screen.getByLabelText('专注 1 分钟')).toBeOnTheScreen();
});
