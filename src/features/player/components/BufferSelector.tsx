import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { applyOpacity, radii, sizes, spacing } from '@/theme/tokens';
import { AppText } from '@/ui/AppText';
import { Card } from '@/ui/Card';
import { ScalePressable } from '@/ui/ScalePressable';

import { BUFFER_LABELS, BUFFER_SIZES_MS, type BufferMs } from '../buffer-sizes';

interface BufferSelectorProps {
  /** Read by screen readers. */
  label: string;
  selectedBufferMs: BufferMs;
  style?: StyleProp<ViewStyle>;
  onSelect(bufferMs: BufferMs): void;
}

export function BufferSelector({
  label,
  selectedBufferMs,
  style,
  onSelect,
}: BufferSelectorProps): ReactElement {
  return (
    <Card role="radiogroup" aria-label={label} style={[styles.group, style]}>
      {BUFFER_SIZES_MS.map((bufferMs) => {
        const isSelected = bufferMs === selectedBufferMs;
        return (
          <ScalePressable
            key={bufferMs}
            role="radio"
            aria-checked={isSelected}
            aria-label={`${BUFFER_LABELS[bufferMs]}, ${bufferMs} ms`}
            style={[styles.option, isSelected && styles.selectedOption]}
            onPress={() => onSelect(bufferMs)}
          >
            <AppText
              variant="label"
              color={isSelected ? 'primary' : 'onSurfaceVariant'}
              isFontScaleLimited
            >
              {BUFFER_LABELS[bufferMs]}
            </AppText>
            <AppText
              variant="monoMicro"
              color={isSelected ? 'primary' : 'onSurfaceMuted'}
              isFontScaleLimited
            >
              {bufferMs} ms
            </AppText>
          </ScalePressable>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', padding: spacing.xs },
  option: {
    flex: 1,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.xs,
    borderRadius: radii.field,
    borderWidth: sizes.border,
    borderColor: 'transparent',
  },
  selectedOption: {
    borderColor: applyOpacity('primary', 'border'),
    backgroundColor: applyOpacity('primary', 'fill'),
  },
});
