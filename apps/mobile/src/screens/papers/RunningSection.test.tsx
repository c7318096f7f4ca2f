import { screen } from '@testing-library/react-native';

import { startFakeTime } from '../../../dev/testing/device';
import { buildPaper, buildQuestion } from '../../../dev/testing/paperBuilders';
import {
  chooseOption,
  confirmSectionEnd,
  startNextSection,
  startPaper,
} from '../../../dev/testing/paperSteps';
import { pressButton, pressControl, spyOnBackButton } from '../../../dev/testing/renderApp';

const JAPANESE_FONT = { fontFamily: 'Hiragino Sans' };

beforeEach(startFakeTime);
afterEach(() => jest.restoreAllMocks());

describe('a question', () => {
  test('underlines the text in 【】', async () => {
    await startPaper();

    expect(screen.getByText('問題')).toHaveStyle({ textDecorationLine: 'underline' });
  });

  test('draws its sentence and Japanese options in the Japanese font', async () => {
    await startPaper();

    expect(screen.getByText('問題1')).toHaveStyle(JAPANESE_FONT);
    expect(screen.getByText('あ')).toHaveStyle(JAPANESE_FONT);
  });

  test('draws its instruction and Chinese options in the system font', async () => {
    const question = buildQuestion(1, {
      stem: '选出词语的意思。\n【骨】',
      options: ['骨头', '直线', '房间', '风'],
    });
    await startPaper({
      paper: buildPaper({ sections: [{ name: '词义', timeMin: 5, questions: [question] }] }),
    });

    expect(screen.getByText('选出词语的意思。')).not.toHaveStyle(JAPANESE_FONT);
    expect(screen.getByText('骨头')).not.toHaveStyle(JAPANESE_FONT);
  });

  test('shows its reading passage', async () => {
    await startPaper();

    await startNextSection();

    expect(screen.getByText('これは本文です。')).toBeOnTheScreen();
  });

  test('keeps the last choice when the learner returns to it', async () => {
    await startPaper();
    await chooseOption('い');
    await chooseOption('う');

    await pressButton('下一题');
    await pressButton('上一题');

    expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName('う');
  });
});

describe('the answer sheet', () => {
  test('marks answered and flagged questions', async () => {
    await startPaper();
    await chooseOption('あ');
    await pressControl('checkbox', '标记本题');

    await pressButton('答题卡');

    expect(screen.getByLabelText('第 1 题，已答，已标记')).toBeOnTheScreen();
    expect(screen.getByLabelText('第 2 题，未答')).toBeOnTheScreen();
  });

  test('opens the tapped question', async () => {
    await startPaper();
    await pressButton('答题卡');

    await pressButton('第 2 题，未答');

    expect(screen.getByText('問題2')).toBeOnTheScreen();
  });

  test('names the unanswered count before the section ends', async () => {
    await startPaper();
    await chooseOption('あ');
    await pressButton('下一题');

    await pressButton('结束本科目');

    expect(screen.getByText('还有 1 题未作答')).toBeOnTheScreen();
  });

  async function answerEveryQuestion() {
    await startPaper();
    await chooseOption('あ');
    await pressButton('下一题');
    await chooseOption('あ');
  }

  test('is not confirmed by the second tap of a double tap', async () => {
    await answerEveryQuestion();

    await pressButton('结束本科目');
    await pressButton('确认结束');

    expect(screen.queryByText('休息一下')).toBeNull();
  });

  test('asks for confirmation when every question is answered', async () => {
    await answerEveryQuestion();

    await pressButton('结束本科目');

    expect(screen.getByText('本科目已全部作答')).toBeOnTheScreen();
  });
});

test('the display stays on only while a section runs', async () => {
  const services = await startPaper();
  expect([...services.keepAwake.activeTags]).toEqual(['paper']);

  await confirmSectionEnd();

  expect([...services.keepAwake.activeTags]).toEqual([]);
});

test("Android's back button asks before it leaves a running section", async () => {
  const pressBackButton = spyOnBackButton();
  await startPaper();

  await pressBackButton();

  expect(screen.getByText('暂时离开试卷？')).toBeOnTheScreen();
});
