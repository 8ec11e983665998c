import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { LinearGradient } from 'expo-linear-gradient';
import { type ReactElement, useContext } from 'react';
import { StyleSheet, View } from 'react-native';

import { SessionBar } from '@/features/player/components/SessionBar';
import { applyOpacity, colors, radii, shadows, sizes, spacing } from '@/theme/tokens';
import { AppText } from '@/ui/AppText';
import { Icon, type IconName } from '@/ui/Icon';
import { ScalePressable } from '@/ui/ScalePressable';

const TAB_ICONS: Record<string, { selected: IconName; unselected: IconName }> = {
  Home: { selected: 'home', unselected: 'home-outline' },
  Settings: { selected: 'settings', unselected: 'settings-outline' },
};

/** The session bar and the tabs. Screens pad their content by the height that it reports. */
export function FloatingTabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);
  return (
    <View
      style={[styles.container, { paddingBottom: Math.max(insets.bottom, spacing.md) }]}
      onLayout={({ nativeEvent }) => reportHeight?.(nativeEvent.layout.height)}
    >
      <LinearGradient
        colors={[applyOpacity('background', 'none'), colors.background]}
        locations={[0, 0.45]}
        style={styles.scrim}
      />
      <SessionBar />
      <View role="tablist" style={styles.tabs}>
        {state.routes.map(({ key, name }, index) => {
          const isSelected = index === state.index;
          const color = isSelected ? 'primary' : 'onSurfaceMuted';
          return (
            <ScalePressable
              key={key}
              role="tab"
              aria-label={name}
              aria-selected={isSelected}
              style={styles.tab}
              onPress={() => navigation.navigate(name)}
            >
              <Icon name={TAB_ICONS[name][isSelected ? 'selected' : 'unselected']} color={color} />
              <AppText variant="micro" color={color} isFontScaleLimited>
                {name}
              </AppText>
            </ScalePressable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.sm,
    pointerEvents: 'box-none',
  },
  scrim: { position: 'absolute', inset: 0 },
  tabs: {
    flexDirection: 'row',
    alignSelf: 'center',
    borderRadius: radii.round,
    borderWidth: sizes.border,
    borderColor: colors.outline,
    backgroundColor: colors.surfaceRaised,
    boxShadow: shadows.floating,
  },
  tab: {
    width: 108,
    minHeight: 58,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
  },
});
