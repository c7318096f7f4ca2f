import SunMoon from 'lucide-react-native/icons/sun-moon';
import { type ReactElement, useState } from 'react';

import type { Option } from '../../components/options';
import { OptionSheet } from '../../components/OptionSheet';
import { MenuRow } from '../../components/Rows';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  type Preferences,
  preferencesChanged,
  selectPreferences,
} from '../../store/settings/preferencesSlice';

const THEME_OPTIONS: Option<Preferences['theme']>[] = [
  { value: 'system', label: '跟随系统' },
  { value: 'light', label: '浅色' },
  { value: 'dark', label: '深色' },
];

export function ThemeRow(): ReactElement {
  const dispatch = useAppDispatch();
  const { theme } = useAppSelector(selectPreferences);
  const [isVisible, setIsVisible] = useState(false);

  return (
    <>
      <MenuRow
        icon={SunMoon}
        title="外观"
        value={THEME_OPTIONS.find((option) => option.value === theme)?.label}
        onPress={() => setIsVisible(true)}
      />
      <OptionSheet
        isVisible={isVisible}
        title="外观"
        options={THEME_OPTIONS}
        value={theme}
        onChange={(value) => dispatch(preferencesChanged({ theme: value }))}
        onClose={() => setIsVisible(false)}
      />
    </>
  );
}
