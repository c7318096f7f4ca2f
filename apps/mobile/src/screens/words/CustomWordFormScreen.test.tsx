import { fireEvent, screen } from '@testing-library/react-native';

import { buildCard, buildCustomWord } from '../../../dev/testing/builders';
import { type DeviceSetup, readStoredState, startFakeTime } from '../../../dev/testing/device';
import { advanceTime, pressButton, typeText } from '../../../dev/testing/renderApp';
import { openCustomWords, readCustomWords } from '../../../dev/testing/wordSteps';
import { listRecords } from '../../store/records/collection';
import { selectCards } from '../../store/records/recordSelectors';

const word = buildCustomWord({ kanji: '桜', note: '春天' });
const card = buildCard({ id: word.id, bookId: null }, { stage: 4 });

async function openNewWord(setup?: DeviceSetup) {
  const services = await openCustomWords(setup);
  await pressButton('添加单词');
  return services;
}

async function openStoredWord() {
  const services = await openCustomWords({ customWords: [word], cards: [card] });
  await pressButton(/樱花/);
  await pressButton('编辑');
  return services;
}

async function typeWord(kana: string, meaning: string) {
  await typeText('假名', kana);
  await typeText('释义', meaning);
}

beforeEach(startFakeTime);

describe('a new word', () => {
  test('acceptance 7: さくら with the meaning 樱花 is listed and enters the due queue', async () => {
    await openNewWord();
    await typeWord('さくら', '樱花');

    await pressButton('保存');
    expect(screen.getByRole('button', { name: 'さくら' })).toHaveTextContent('さくら樱花');

    await pressButton('返回');
    await pressButton(/开始学习/);
    expect(screen.getByText('樱花')).toBeOnTheScreen();
  });

  test('acceptance 7: submitting without kana shows a required-field error', async () => {
    const services = await openNewWord();
    await typeText('释义', '樱花');

    await pressButton('保存');

    expect(screen.getByText('请填写假名')).toBeOnTheScreen();
    expect(await readCustomWords(services)).toEqual([]);
  });

  test('typing clears the error of that field only', async () => {
    await openNewWord();
    await pressButton('保存');

    await typeText('假名', 'さk');

    expect(screen.queryByText(/请填写假名|只能包含/)).toBeNull();
    expect(screen.getByText('请填写释义')).toBeOnTheScreen();
  });

  test('half-width kana and stray spaces are normalised', async () => {
    const services = await openNewWord();
    await typeWord(' ｺｰﾋｰ ', '咖啡 ');

    await pressButton('保存');

    expect(await readCustomWords(services)).toMatchObject([
      { kana: 'コーヒー', meaningZh: '咖啡' },
    ]);
  });

  test('a suggestion replaces romaji with kana', async () => {
    const services = await openNewWord();
    await typeWord('terebi', '电视');

    await pressButton('转换为 テレビ');
    await pressButton('保存');

    expect(await readCustomWords(services)).toMatchObject([{ kana: 'テレビ' }]);
  });

  test('a duplicate is rejected', async () => {
    await openNewWord({ customWords: [buildCustomWord()] });
    await typeWord('さくら', '樱花');

    await pressButton('保存');

    expect(screen.getByText('我的单词里已经有这个词了')).toBeOnTheScreen();
  });

  test('a double tap stores one word', async () => {
    const services = await openNewWord();
    await typeWord('さくら', '樱花');

    fireEvent.press(screen.getByLabelText('保存'));
    await pressButton('保存');

    expect(await readCustomWords(services)).toHaveLength(1);
  });

  test('save and continue stores the word and empties the form', async () => {
    const services = await openNewWord();
    await typeWord('ねこ', '猫');

    await pressButton('保存并继续');

    expect(await readCustomWords(services)).toMatchObject([{ kana: 'ねこ' }]);
    expect(screen.getByLabelText('假名')).toHaveDisplayValue('');
  });
});

describe('leaving', () => {
  test('typed text stays after choosing to continue', async () => {
    await openNewWord();
    await typeText('假名', 'ねこ');

    await pressButton('返回');
    await pressButton('继续编辑');

    expect(screen.getByLabelText('假名')).toHaveDisplayValue('ねこ');
  });

  test('discarding returns to the list without the word', async () => {
    await openNewWord();
    await typeWord('ねこ', '猫');

    await pressButton('返回');
    await pressButton('放弃');

    expect(screen.getByText('还没有自己的单词')).toBeOnTheScreen();
  });

  test('no question follows save and continue', async () => {
    await openNewWord();
    await typeWord('ねこ', '猫');
    await pressButton('保存并继续');

    await pressButton('返回');

    expect(screen.getByLabelText('未学 1')).toBeOnTheScreen();
  });
});

describe('a stored word', () => {
  test('an edit appears in the word detail', async () => {
    await openStoredWord();
    await typeText('释义', '樱树');

    await pressButton('保存');

    expect(screen.getByText('樱树')).toBeOnTheScreen();
  });

  test('an edit keeps the other fields and the card', async () => {
    const services = await openStoredWord();
    await typeText('释义', '樱树');

    await pressButton('保存');

    expect(await readCustomWords(services)).toMatchObject([
      { id: word.id, kanji: '桜', kana: 'さくら', meaningZh: '樱树', note: '春天' },
    ]);
    expect(selectCards(await readStoredState(services))).toMatchObject([{ stage: 4 }]);
  });

  test('deletion leaves a pending tombstone and no card', async () => {
    const services = await openStoredWord();

    await pressButton('删除单词');
    await pressButton('删除');

    const state = await readStoredState(services);
    expect(listRecords(state.records.customWords)).toMatchObject([
      { deleted: true, kanji: null, kana: '', meaningZh: '', note: null, syncStatus: 'pending' },
    ]);
    expect(selectCards(state)).toEqual([]);
  });

  test('deletion returns to the list, past the word detail and unsaved text', async () => {
    await openStoredWord();
    await typeText('释义', '樱树');

    await pressButton('删除单词');
    await pressButton('删除');

    expect(screen.getByText('还没有自己的单词')).toBeOnTheScreen();
  });

  test('a cancelled deletion keeps the word', async () => {
    const services = await openStoredWord();

    await pressButton('删除单词');
    await pressButton('取消');
    await advanceTime(1000);

    expect(await readCustomWords(services)).toHaveLength(1);
  });
});
