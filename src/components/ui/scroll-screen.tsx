import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { KeyboardAwareScrollView, KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { ScreenFooter } from "./screen-footer";

const MARGIN = 16;
/** Room beneath a focused input for its error message. */
const FIELD_CLEARANCE = 48;

interface ScrollScreenProps {
  children: ReactNode;
  /** Buttons pinned above the home indicator, or above the keyboard while it is open. */
  footer?: ReactNode;
}

/** The body of a screen under an opaque header: margins, section spacing and keyboard avoidance. */
export function ScrollScreen({ children, footer }: ScrollScreenProps): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <View className="flex-1">
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + FIELD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{
          gap: 24,
          padding: MARGIN,
          paddingBottom: MARGIN + (footer ? 0 : bottom),
        }}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer && (
        <KeyboardStickyView offset={{ opened: bottom }}>
          <ScreenFooter
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height - bottom)}
          >
            {footer}
          </ScreenFooter>
        </KeyboardStickyView>
      )}
    </View>
  );
}
