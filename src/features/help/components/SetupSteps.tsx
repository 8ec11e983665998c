import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { applyOpacity, radii, spacing } from '@/theme/tokens';
import { AppText } from '@/ui/AppText';

const STEPS = [
  { title: 'Install the desktop plugin', detail: "It's a free VST3 for your Mac." },
  { title: 'Put it on the master bus', detail: 'Last in the chain, then open its window.' },
  { title: 'Pair this phone', detail: 'Scan the code, on the same Wi-Fi.' },
];

export function SetupSteps(): ReactElement {
  return (
    <View style={styles.steps}>
      {STEPS.map(({ title, detail }, index) => (
        <View key={title} accessible style={styles.step}>
          <View style={styles.number}>
            <AppText variant="monoCaption" color="primary" isFontScaleLimited>
              {index + 1}
            </AppText>
          </View>
          <View style={styles.text}>
            <AppText variant="heading">{title}</AppText>
            <AppText variant="caption" color="onSurfaceVariant">
              {detail}
            </AppText>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  steps: { gap: spacing.md },
  step: { flexDirection: 'row', gap: spacing.md },
  number: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: applyOpacity('primary', 'fill'),
  },
  text: { flex: 1 },
});
