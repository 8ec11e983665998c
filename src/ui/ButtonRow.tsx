import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/tokens';

import { PillButton, type PillButtonProps } from './PillButton';

/** Lays buttons out side by side, and stacks them when their labels do not fit. */
export function ButtonRow({ buttons }: { buttons: PillButtonProps[] }): ReactElement {
  return (
    <View style={styles.row}>
      {buttons.map((button) => (
        <PillButton key={button.label} {...button} style={styles.button} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, minWidth: '45%' },
});
