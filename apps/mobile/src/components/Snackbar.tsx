import {
  createContext,
  type ReactElement,
  type ReactNode,
  useContext,
  useEffect,
  useState,
} from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { ButtonAction } from './Button';
import { FadeInView } from './FadeInView';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

const DURATION_MS = { plain: 3000, withAction: 6000 };

/** Clears both the tab bar and a screen footer. */
const BOTTOM_OFFSET = 86;

interface SnackbarContent {
  message: string;
  action?: ButtonAction;
}

const SnackbarContext = createContext<(content: SnackbarContent) => void>(() => {
  throw new Error('useSnackbar must be called inside SnackbarProvider');
});

/** Returns the function that shows a short message over the current screen. */
export function useSnackbar(): (content: SnackbarContent) => void {
  return useContext(SnackbarContext);
}

export function SnackbarProvider({ children }: { children: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets();
  const [content, setContent] = useState<SnackbarContent | null>(null);

  useEffect(() => {
    if (content === null) {
      return;
    }
    AccessibilityInfo.announceForAccessibility(content.message);
    const durationMs = content.action === undefined ? DURATION_MS.plain : DURATION_MS.withAction;
    const timer = setTimeout(() => setContent(null), durationMs);
    return () => clearTimeout(timer);
  }, [content]);

  function runAction(): void {
    setContent(null);
    content?.action?.onPress();
  }

  return (
    <SnackbarContext value={setContent}>
      {children}
      {content !== null && (
        <View className="absolute inset-x-4" style={{ bottom: insets.bottom + BOTTOM_OFFSET }}>
          <FadeInView key={content.message}>
            <View className="min-h-12 flex-row items-center rounded-button bg-foreground">
              <Typography color="page" className="flex-1 px-4 py-3">
                {content.message}
              </Typography>
              {content.action !== undefined && (
                <Touchable onPress={runAction} className="min-h-12 justify-center px-4">
                  <Typography weight="bold" color="page" className="underline">
                    {content.action.label}
                  </Typography>
                </Touchable>
              )}
            </View>
          </FadeInView>
        </View>
      )}
    </SnackbarContext>
  );
}
