import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useEffect } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { fitFontSize } from '../../components/fitFontSize';
import { Icon } from '../../components/Icon';
import { JapaneseText } from '../../components/JapaneseText';
import { Touchable } from '../../components/Touchable';
import { Typography } from '../../components/Typography';
import { type ColorRole, GUTTER, MOTION } from '../../theme/tokens';

export type ChoiceStatus = 'idle' | 'selected' | 'correct' | 'wrong';

/** A card shows a Japanese word or a Chinese meaning. */
export type ChoiceKind = 'word' | 'meaning';

const STATUS_STYLES: Record<ChoiceStatus, { classes: string; color: ColorRole; suffix: string }> = {
  idle: { classes: 'border-border bg-surface', color: 'foreground', suffix: '' },
  selected: { classes: 'border-primary bg-primary', color: 'on-primary', suffix: '' },
  correct: { classes: 'border-primary bg-primary-tint', color: 'primary', suffix: '，正确' },
  wrong: { classes: 'border-danger bg-danger-tint', color: 'danger', suffix: '，错误' },
};

/** Text shrinks from `max` to stay on one line, wraps at `wrapped`, then shrinks to `min`. */
const FONT_SIZES = {
  word: { max: 22, wrapped: 16, min: 14 },
  meaning: { max: 19, wrapped: 15, min: 13 },
};

/** Half of the gap between the columns, plus a card's padding and border. */
const TEXT_INSET = 24;
const MAX_LINE_COUNT = 4;
const LINE_HEIGHT_RATIO = 1.35;
const FLASH_OPACITY = 0.45;

/** The one font size of a question's cards, so that size never hints at the answer. */
export function useChoiceFontSize(kind: ChoiceKind, texts: string[]): number {
  const { max, wrapped, min } = FONT_SIZES[kind];
  const lineWidth = useWindowDimensions().width / 2 - GUTTER - TEXT_INSET;
  const fontSizes = texts.map((text) => {
    const twoLineFontSize = fitFontSize(text, 2 * lineWidth, { min, max: wrapped });
    return fitFontSize(text, lineWidth, { min: twoLineFontSize, max });
  });
  return Math.min(...fontSizes);
}

interface ChoiceCardProps {
  kind: ChoiceKind;
  text: string;
  fontSize: number;
  status: ChoiceStatus;
  isDisabled: boolean;
  onPress: () => void;
}

/** Half of a row of choices; the row sets the height. */
export function ChoiceCard({
  kind,
  text,
  fontSize,
  status,
  isDisabled,
  onPress,
}: ChoiceCardProps): ReactElement {
  const { classes, color, suffix } = STATUS_STYLES[status];
  const Label = kind === 'word' ? JapaneseText : Typography;
  const isWrong = status === 'wrong';
  return (
    <Touchable
      aria-label={`${text}${suffix}`}
      accessibilityLanguage={kind === 'word' ? 'ja-JP' : undefined}
      accessibilityState={{ selected: status === 'selected' }}
      disabled={isDisabled}
      onPress={onPress}
      fillsContainer
      containerClassName="flex-1"
      className={`justify-center rounded-card border px-2 py-1 ${classes}`}
    >
      {isWrong && <ErrorFlash />}
      <Label
        color={color}
        weight={kind === 'word' ? 'bold' : 'regular'}
        numberOfLines={MAX_LINE_COUNT}
        className="text-center"
        style={{ fontSize, lineHeight: Math.round(fontSize * LINE_HEIGHT_RATIO) }}
      >
        {text}
      </Label>
      {(isWrong || status === 'correct') && (
        <View
          className={`absolute -right-1 -top-1 size-5 items-center justify-center rounded-full ${isWrong ? 'bg-danger' : 'bg-primary'}`}
        >
          <Icon source={isWrong ? X : Check} size={14} color="on-primary" />
        </View>
      )}
    </Touchable>
  );
}

/** Fades into the card's red tint, which alone remains with reduced motion. */
function ErrorFlash(): ReactElement {
  const opacity = useSharedValue(FLASH_OPACITY);
  useEffect(() => {
    opacity.set(withTiming(0, { duration: MOTION.resultDurationMs }));
  }, [opacity]);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  return (
    <Animated.View style={[StyleSheet.absoluteFill, animatedStyle]}>
      <View className="flex-1 rounded-card bg-danger" />
    </Animated.View>
  );
}
