// These tests read node_modules, which the postinstall script patches.
import { readText } from './projectFiles';

describe('react-native-track-player', () => {
  const sources =
    'node_modules/react-native-track-player/android/src/main/java/com/doublesymmetry/trackplayer';
  const musicModule = readText(`${sources}/module/MusicModule.kt`);

  test('converts a track only when its Bundle is not null', () => {
    expect(musicModule.match(/originalItem\s*\?\.let/g)).toHaveLength(2);
  });

  test('returns Unit instead of a Job from every coroutine method', () => {
    expect(musicModule.match(/\) =\s+scope\.launch/g)).toBeNull();
    expect(musicModule.match(/callback: Promise\) \{\s+scope\.launch/g)).toHaveLength(37);
  });

  test('emits events without reactNativeHost', () => {
    expect(readText(`${sources}/service/MusicService.kt`).match(/reactNativeHost/g)).toBeNull();
  });
});

describe('react-native-tts', () => {
  const directory = 'node_modules/react-native-tts';

  test('does not use JCenter', () => {
    expect(readText(`${directory}/android/build.gradle`)).not.toContain('jcenter');
  });

  test('takes BOOL arguments by value on iOS', () => {
    const source = readText(`${directory}/ios/TextToSpeech/TextToSpeech.m`);
    expect(source.match(/:\(BOOL[ *]*\)\w+/g)).toEqual([
      ':(BOOL)onWordBoundary',
      ':(BOOL)onWordBoundary',
      ':(BOOL)ducking',
      ':(BOOL)skipTransform',
    ]);
  });

  test('can switch away from an engine that failed to initialise', () => {
    const source = readText(
      `${directory}/android/src/main/java/net/no_mad/tts/TextToSpeechModule.java`,
    );
    expect(source.match(/ready == null && notReady\(promise\)/g)).toHaveLength(1);
  });
});
