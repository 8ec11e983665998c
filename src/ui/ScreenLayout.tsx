import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type ReactElement, type ReactNode, useContext } from 'react';
import { ScrollView, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, spacing } from '@/theme/tokens';

interface ScreenLayoutProps {
  /** Fills the screen behind everything else, safe areas included. */
  backdrop?: ReactNode;
  header: ReactNode;
  /** Stays visible below the scrolling content. */
  footer?: ReactNode;
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A screen whose content scrolls and stays clear of the system bars and the floating tab bar. */
export function ScreenLayout({
  backdrop,
  header,
  footer,
  contentStyle,
  children,
}: ScreenLayoutProps): ReactElement {
  const insets = useSafeAreaInsets();
  const bottomInset = useContext(BottomTabBarHeightContext) ?? insets.bottom;
  return (
    <View style={styles.screen}>
      <View style={styles.backdrop}>{backdrop}</View>
      <View style={{ paddingTop: insets.top }}>{header}</View>
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          styles.content,
          !footer && { paddingBottom: bottomInset + spacing.lg },
          contentStyle,
        ]}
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
  content: { flexGrow: 1, gap: spacing.xl, paddingHorizontal: spacing.xl, paddingTop: spacing.sm },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.xl, paddingTop: spacing.md },
});
