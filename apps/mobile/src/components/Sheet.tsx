import X from 'lucide-react-native/icons/x';
import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import ActionSheet, { type ActionSheetRef } from 'react-native-actions-sheet';

import { useTheme } from '../theme/ThemeProvider';
import { RADII } from '../theme/tokens';
import { IconButton } from './IconButton';
import { ScreenFooter } from './Screen';
import { Typography } from './Typography';

/** The controls stay on screen while the sheet slides out, where a double tap would reach them. */
const CLOSING_STYLE = { pointerEvents: 'none' } as const;

export interface SheetControlProps {
  isVisible: boolean;
  /** Called for the close button, the backdrop, Android's back button and VoiceOver's escape. */
  onClose: () => void;
}

interface SheetProps extends SheetControlProps {
  title: string;
  /** Buttons that stay visible while the content scrolls. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A bottom sheet. iOS presents one modal at a time, so never open a sheet from another. */
export function Sheet({ isVisible, onClose, title, footer, children }: SheetProps): ReactElement {
  const { colors, variables } = useTheme();
  const { width } = useWindowDimensions();
  const sheetRef = useRef<ActionSheetRef>(null);

  useEffect(() => {
    if (isVisible) {
      sheetRef.current?.show();
    } else if (sheetRef.current?.isOpen()) {
      sheetRef.current.hide();
    }
  }, [isVisible, width]);

  return (
    <ActionSheet
      // The library does not reposition an open sheet when a foldable phone changes size.
      key={width}
      ref={sheetRef}
      // Rejecting the request leaves `isVisible` as the only thing that closes the sheet.
      onRequestClose={() => {
        onClose();
        return false;
      }}
      defaultOverlayOpacity={0.5}
      drawUnderStatusBar={false}
      disableElevation
      backdropProps={{ accessible: false, focusable: false }}
      containerStyle={{
        backgroundColor: colors.surface,
        borderTopLeftRadius: RADII.sheet,
        borderTopRightRadius: RADII.sheet,
      }}
    >
      <View
        className="shrink"
        style={[variables, !isVisible && CLOSING_STYLE]}
        onAccessibilityEscape={onClose}
      >
        <View className="flex-row items-center pb-1 pl-4 pr-1.5 pt-3">
          <Typography role="heading" variant="title" className="flex-1">
            {title}
          </Typography>
          <IconButton icon={X} label="收起" variant="subtle" onPress={onClose} />
        </View>
        <ScrollView
          bounces={false}
          keyboardShouldPersistTaps="handled"
          className="grow-0"
          contentContainerClassName="gap-4 px-4 pb-3"
        >
          {children}
        </ScrollView>
        {footer !== undefined && <ScreenFooter>{footer}</ScreenFooter>}
      </View>
    </ActionSheet>
  );
}
