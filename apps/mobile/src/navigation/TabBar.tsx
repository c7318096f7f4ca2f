import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Touchable } from '../components/Touchable';
import { Typography } from '../components/Typography';
import { useTheme } from '../theme/ThemeProvider';

const ICON_SIZE = 24;
const MAX_LABEL_SCALE = 1.3;

export function TabBar({
  state,
  descriptors,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      role="tablist"
      className="flex-row border-t border-fill bg-page"
      style={{ paddingBottom: insets.bottom }}
    >
      {state.routes.map((route, routeIndex) => {
        const options = descriptors[route.key]?.options;
        const isSelected = routeIndex === state.index;
        const color = isSelected ? 'primary' : 'muted';
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={isSelected}
            onPress={() => navigation.navigate(route.name)}
            containerClassName="flex-1"
            className="h-14 items-center justify-center gap-0.5"
          >
            <View aria-hidden>
              {options?.tabBarIcon?.({
                focused: isSelected,
                color: colors[color],
                size: ICON_SIZE,
              })}
            </View>
            <Typography
              variant="micro"
              color={color}
              weight={isSelected ? 'bold' : 'regular'}
              maxFontSizeMultiplier={MAX_LABEL_SCALE}
            >
              {options?.title}
            </Typography>
          </Touchable>
        );
      })}
    </View>
  );
}
