import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { type ReactElement, type Ref, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { useTheme } from '../theme/ThemeProvider';
import { Icon } from './Icon';
import { JAPANESE_FONT_STYLE, JAPANESE_NATIVE_ID } from './JapaneseText';
import { Typography } from './Typography';
import { useAnnouncement } from './useAnnouncement';

/** `value` and `maxLength` interrupt kana and pinyin composition on iOS; reset with `key`. */
export interface PlainInputProps extends Omit<TextInputProps, 'value' | 'maxLength' | 'style'> {
  isJapanese?: boolean;
  ref?: Ref<TextInput>;
}

/** An uncontrolled input without a frame, in the theme's colours. */
export function PlainInput({
  isJapanese = false,
  className = '',
  ...inputProps
}: PlainInputProps): ReactElement {
  const { colors } = useTheme();
  return (
    <TextInput
      autoCapitalize="none"
      autoCorrect={false}
      cursorColor={colors.primary}
      placeholderTextColor={colors.muted}
      nativeID={isJapanese ? JAPANESE_NATIVE_ID : undefined}
      {...inputProps}
      className={`text-foreground outline-none ${className}`}
      style={isJapanese ? JAPANESE_FONT_STYLE : undefined}
    />
  );
}

export function FieldError({ message }: { message: string }): ReactElement {
  useAnnouncement(message);
  return (
    <View role="alert" className="flex-row gap-1.5">
      <View className="pt-px">
        <Icon source={CircleAlert} size={16} color="danger" />
      </View>
      <Typography variant="caption" color="danger" className="flex-1">
        {message}
      </Typography>
    </View>
  );
}

interface TextFieldProps extends Omit<PlainInputProps, 'className' | 'onFocus' | 'onBlur'> {
  label: string;
  /** Shown after the label, such as 选填. */
  hint?: string;
  error?: string;
}

export function TextField({ label, hint, error, ...inputProps }: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const multilineClass = inputProps.scrollEnabled === false ? 'min-h-28' : 'max-h-60 min-h-28';
  const idleBorderClass = isFocused ? 'border-primary' : 'border-outline';
  const borderClass = error === undefined ? idleBorderClass : 'border-danger';

  return (
    <View className="gap-1.5">
      <View className="flex-row items-baseline gap-2">
        <Typography weight="bold">{label}</Typography>
        <Typography variant="caption" color="muted" className="flex-1">
          {hint}
        </Typography>
      </View>
      <View className={`rounded-input border bg-surface ${borderClass}`}>
        <PlainInput
          aria-label={label}
          textAlignVertical={inputProps.multiline ? 'top' : 'center'}
          {...inputProps}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          className={`px-3.5 py-3 text-[17px] ${inputProps.multiline ? multilineClass : 'min-h-[52px]'}`}
        />
      </View>
      {error !== undefined && <FieldError message={error} />}
    </View>
  );
}
