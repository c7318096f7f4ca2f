import { z } from 'zod';

import { buildCard, buildWord } from '../../../dev/testing/builders';
import { createDevice, startFakeTime } from '../../../dev/testing/device';
import { selectCards } from './recordSelectors';
import { createRecordId, saveRecords } from './recordThunks';

beforeEach(startFakeTime);

test('a record id is a UUID v4', () => {
  expect(z.uuidv4().safeParse(createRecordId()).success).toBe(true);
});

test('an edit is later than the record that it replaces after the clock is set back', async () => {
  const card = buildCard(buildWord());
  const { services, store } = await createDevice({ cards: [card] });
  services.clock.setOffsetMs(-60_000);

  store.dispatch(saveRecords({ cards: [card] }));

  expect(selectCards(store.getState())).toMatchObject([{ updatedAt: '2027-01-08T01:00:00.001Z' }]);
});
