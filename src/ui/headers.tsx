import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/theme/tokens';

import { AppText } from './AppText';
import { BrandMark } from './BrandMark';
import { IconButton } from './IconButton';

interface StackHeaderProps {
  title: string;
  subtitle?: string;
  backIcon?: 'chevron-back' | 'chevron-down';
  accessory?: ReactNode;
}

/** The header of a screen that opens over another one. */
export function StackHeader({
  title,
  subtitle,
  backIcon = 'chevron-back',
  accessory,
}: StackHeaderProps): ReactElement {
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <IconButton icon={backIcon} label="Back" onPress={navigation.goBack} />
      <View style={styles.title}>
        <AppText role="heading" variant="heading" numberOfLines={1} isCentered isFontScaleLimited>
          {title}
        </AppText>
        {subtitle && (
          <AppText
            variant="monoCaption"
            color="onSurfaceVariant"
            numberOfLines={1}
            isCentered
            isFontScaleLimited
          >
            {subtitle}
          </AppText>
        )}
      </View>
      <View style={styles.accessory}>{accessory}</View>
    </View>
  );
}

export function BrandHeader({ accessory }: { accessory?: ReactNode }): ReactElement {
  return (
    <View style={styles.header}>
      <BrandMark size={30} />
      <AppText role="heading" variant="title" isFontScaleLimited style={styles.title}>
        Foldback
      </AppText>
      {accessory}
    </View>
  );
}

export function LargeTitleHeader({ title }: { title: string }): ReactElement {
  return (
    <View style={styles.header}>
      <AppText role="heading" variant="display" isFontScaleLimited>
        {title}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.touchTarget + 2 * spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
  },
  title: { flex: 1 },
  accessory: { minWidth: sizes.touchTarget },
});
