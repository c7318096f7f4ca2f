import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

interface ScreenProps {
  /** The tab bar already covers the bottom inset. */
  isTab?: boolean;
  children: ReactNode;
}

/** The root of every screen: page colour, safe areas and keyboard avoidance. */
export function Screen({ isTab = false, children }: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const insetStyle = { paddingTop: insets.top, paddingBottom: isTab ? 0 : insets.bottom };
  return (
    <View className="flex-1 bg-page" style={insetStyle}>
      <KeyboardAvoidingView behavior="padding" enabled={!isTab} className="flex-1">
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}

/** The scrolling part of a screen, with the gutter and the gap between sections. */
export function ScreenBody({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      className="flex-1"
      contentContainerClassName="grow gap-5 px-4 pb-5 pt-2"
    >
      {children}
    </ScrollView>
  );
}

/** The row of actions under a screen's content. Give each button a `flex`. */
export function ScreenFooter({ children }: { children: ReactNode }): ReactElement {
  return <View className="flex-row gap-2 px-4 py-3">{children}</View>;
}
