import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { type ColorName, colors, sizes, spacing } from '@/theme/tokens';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface ListRowProps {
  icon: IconName;
  iconColor?: ColorName;
  title: string;
  titleColor?: ColorName;
  description?: string;
  /** A short note at the trailing edge. It moves below the title when both do not fit. */
  value?: string;
  accessory?: ReactNode;
}

export function ListRow({
  icon,
  iconColor = 'onSurfaceVariant',
  title,
  titleColor,
  description,
  value,
  accessory,
}: ListRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <Icon name={icon} color={iconColor} />
      <View style={styles.text}>
        <View style={styles.titleLine}>
          <AppText variant="label" color={titleColor}>
            {title}
          </AppText>
          {value && (
            <AppText variant="caption" color="onSurfaceVariant">
              {value}
            </AppText>
          )}
        </View>
        {description && (
          <AppText variant="caption" color="onSurfaceVariant">
            {description}
          </AppText>
        )}
      </View>
      {accessory}
    </View>
  );
}

interface ActionRowProps extends ListRowProps {
  isDisabled?: boolean;
  onPress(): void;
}

export function ActionRow({ isDisabled, onPress, ...rowProps }: ActionRowProps): ReactElement {
  return (
    <Pressable
      role="button"
      disabled={isDisabled}
      style={({ pressed }) => pressed && styles.pressed}
      onPress={onPress}
    >
      <ListRow {...rowProps} />
    </Pressable>
  );
}

/** An `ActionRow` that opens another screen. */
export function NavigationRow(props: ActionRowProps): ReactElement {
  return (
    <ActionRow
      {...props}
      accessory={
        <View style={styles.chevron}>
          <Icon name="chevron-forward" color="onSurfaceMuted" size={16} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  text: { flex: 1, gap: spacing.xxs },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  // The glyph is half as wide as its box.
  chevron: { marginHorizontal: -spacing.xs },
  pressed: { backgroundColor: colors.surfaceRaised },
});
