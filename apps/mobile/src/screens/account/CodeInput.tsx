import { type ReactElement, useState } from 'react';
import { TextInput, View } from 'react-native';

import { Typography } from '../../components/Typography';
import { extractLoginCode, LOGIN_CODE_LENGTH } from '../../domain/account';

interface CodeInputProps {
  code: string;
  isInvalid: boolean;
  onChange: (code: string) => void;
}

/**
 * Six boxes under one invisible input, so that paste and autofill enter the whole code. The opacity
 * hides the caret; `caretHidden` would also remove Android's paste menu.
 */
export function CodeInput({ code, isInvalid, onChange }: CodeInputProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);

  function getBorderClasses(index: number): string {
    const isActive = isFocused && index === code.length;
    const validColorClass = isActive ? 'border-primary' : 'border-outline';
    return `${isActive ? 'border-2' : 'border'} ${isInvalid ? 'border-danger' : validColorClass}`;
  }

  return (
    <View>
      <View aria-hidden className="flex-row gap-2">
        {Array.from({ length: LOGIN_CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            className={`h-[60px] flex-1 items-center justify-center rounded-input bg-surface ${getBorderClasses(index)}`}
          >
            <Typography variant="display" isTabular>
              {code[index]}
            </Typography>
          </View>
        ))}
      </View>
      <TextInput
        aria-label="验证码"
        value={code}
        autoFocus
        autoComplete="one-time-code"
        inputMode="numeric"
        selection={{ start: code.length, end: code.length }}
        onChangeText={(text) => onChange(extractLoginCode(text, code))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        // iOS sends no touches to a view with an opacity of 0.01 or less.
        className="absolute inset-0 text-transparent opacity-[0.02] outline-none"
      />
    </View>
  );
}
