import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { colors, radii, sizes, spacing } from '@/theme/tokens';

interface CardProps extends ViewProps {
  /** Omit for rows, which have their own padding. */
  isPadded?: boolean;
}

export function Card({ isPadded, style, ...viewProps }: CardProps): ReactElement {
  return <View style={[styles.card, isPadded && styles.padded, style]} {...viewProps} />;
}

export function CardDivider(): ReactElement {
  return <View style={styles.divider} />;
}

const styles = StyleSheet.create({
  card: {
    overflow: 'hidden',
    borderRadius: radii.card,
    borderWidth: sizes.border,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  padded: { padding: spacing.lg, gap: spacing.sm },
  divider: { height: sizes.border, backgroundColor: colors.outline },
});
