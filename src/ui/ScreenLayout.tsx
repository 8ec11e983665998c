import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type ReactElement, type ReactNode, useContext, useRef, useState } from 'react';
import { ScrollView, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, sizes, spacing } from '@/theme/tokens';

interface ScreenLayoutProps {
  /** Fills the screen behind everything else, safe areas included. */
  backdrop?: ReactNode;
  header: ReactNode;
  /** Stays visible below the scrolling content. */
  footer?: ReactNode;
  contentStyle?: StyleProp<ViewStyle>;
  /** Keeps the end of the content in view when the keyboard changes the available height. */
  isPinnedToEnd?: boolean;
  children: ReactNode;
}

/** A screen whose content scrolls and stays clear of the system bars and the floating tab bar. */
export function ScreenLayout({
  backdrop,
  header,
  footer,
  contentStyle,
  isPinnedToEnd,
  children,
}: ScreenLayoutProps): ReactElement {
  const insets = useSafeAreaInsets();
  const bottomInset = useContext(BottomTabBarHeightContext) ?? insets.bottom;
  const scrollViewRef = useRef<ScrollView>(null);
  const [isScrolled, setIsScrolled] = useState(false);
  return (
    <View style={styles.screen}>
      <View style={styles.backdrop}>{backdrop}</View>
      <View
        style={[styles.header, isScrolled && styles.scrolledHeader, { paddingTop: insets.top }]}
      >
        {header}
      </View>
      <ScrollView
        ref={scrollViewRef}
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          styles.content,
          !footer && { paddingBottom: bottomInset + spacing.lg },
          contentStyle,
        ]}
        scrollEventThrottle={50}
        onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > 0)}
        onLayout={() => {
          if (isPinnedToEnd) scrollViewRef.current?.scrollToEnd();
        }}
      >
        {children}
      </ScrollView>
      {footer && (
        <View style={[styles.footer, { paddingBottom: bottomInset + spacing.md }]}>{footer}</View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  backdrop: { position: 'absolute', inset: 0, overflow: 'hidden' },
  header: { borderBottomWidth: sizes.border, borderColor: 'transparent' },
  scrolledHeader: { borderColor: colors.outline },
  content: { flexGrow: 1, gap: spacing.xl, paddingHorizontal: spacing.xl, paddingTop: spacing.sm },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.xl, paddingTop: spacing.md },
});
