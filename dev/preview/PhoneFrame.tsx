import { type ReactElement, type ReactNode, useState } from 'react';
import { type LayoutRectangle, StyleSheet, View } from 'react-native';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';

const MIN_NOTCHED_HEIGHT = 780;
const NOTCH_INSETS = { top: 47, bottom: 34, left: 0, right: 0 };
const HOME_BUTTON_INSETS = { top: 20, bottom: 0, left: 0, right: 0 };

/** Provides the safe area that a phone of this size would report. */
export function PhoneFrame({ children }: { children: ReactNode }): ReactElement {
  const [frame, setFrame] = useState<LayoutRectangle | null>(null);
  return (
    <View style={StyleSheet.absoluteFill} onLayout={(event) => setFrame(event.nativeEvent.layout)}>
      {frame && (
        <SafeAreaFrameContext value={frame}>
          <SafeAreaInsetsContext
            value={frame.height >= MIN_NOTCHED_HEIGHT ? NOTCH_INSETS : HOME_BUTTON_INSETS}
          >
            {children}
          </SafeAreaInsetsContext>
        </SafeAreaFrameContext>
      )}
    </View>
  );
}
