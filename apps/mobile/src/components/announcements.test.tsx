import { render, screen } from '@testing-library/react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { AccessibilityInfo } from 'react-native';

import { LiveText } from './LiveText';
import { Notice } from './Notice';
import { TextField } from './TextField';

const announceMock = jest.mocked(AccessibilityInfo.announceForAccessibility);

function listAnnouncements() {
  return announceMock.mock.calls.map(([message]) => message);
}

beforeEach(() => announceMock.mockClear());

test('live text does not announce its initial value', () => {
  render(<LiveText>{20}</LiveText>);

  expect(listAnnouncements()).toEqual([]);
});

test('live text announces every change, including a return to the initial value', () => {
  render(<LiveText>{20}</LiveText>);

  screen.rerender(<LiveText>{25}</LiveText>);
  screen.rerender(<LiveText>{20}</LiveText>);

  expect(listAnnouncements()).toEqual(['25', '20']);
});

test('a field announces its error', () => {
  render(<TextField label="邮箱" />);

  screen.rerender(<TextField label="邮箱" error="请输入邮箱地址" />);

  expect(listAnnouncements()).toEqual(['请输入邮箱地址']);
});

test.each([
  ['danger', ['标题']],
  ['neutral', []],
] as const)('a %s notice announces %j', (tone, expected) => {
  render(<Notice icon={CircleAlert} tone={tone} title="标题" />);

  expect(listAnnouncements()).toEqual(expected);
});
