import type { ReactElement } from 'react';
import { StyleSheet, type TextStyle, View } from 'react-native';

import { useAppSelector } from '@/store/hooks';
import { spacing, typography } from '@/theme/tokens';
import { AppText } from '@/ui/AppText';
import { Badge } from '@/ui/Badge';
import { Icon } from '@/ui/Icon';

import { selectStateHint } from '../selectors';
import { isConnectedState, type SessionState } from '../session-slice';
import { STATE_APPEARANCES } from '../state-appearances';

// Sizes at a `scale` of 1.
const CONTENT_WIDTH = 196;
const ICON_SIZE = 28;
const SHORT_LABEL_FONT_SIZE = 36;
const LONG_LABEL_FONT_SIZE = 28;

const MAX_SHORT_LABEL_LENGTH = 7;
const HINT_WIDTH_EM = 11;

function createFontStyle(fontSize: number): TextStyle {
  return { fontSize, lineHeight: Math.round(fontSize * 1.25) };
}

/** The text inside the ring. It scales with the ring, not with the system font size. */
export function StateLabel({ state, scale }: { state: SessionState; scale: number }): ReactElement {
  const hint = useAppSelector(selectStateHint);
  const hasMutedBadge = useAppSelector(({ session }) => session.muted) && isConnectedState(state);
  const { label, icon, color } = STATE_APPEARANCES[state];
  const labelFontSize =
    label.length > MAX_SHORT_LABEL_LENGTH ? LONG_LABEL_FONT_SIZE : SHORT_LABEL_FONT_SIZE;
  const hintFontSize = Math.max(typography.micro.fontSize, typography.caption.fontSize * scale);

  return (
    <View style={[styles.content, { width: CONTENT_WIDTH * scale }]}>
      <Icon name={icon} color={color} size={ICON_SIZE * scale} />
      <AppText
        role="heading"
        variant="display"
        allowFontScaling={false}
        isCentered
        style={createFontStyle(labelFontSize * scale)}
      >
        {label}
      </AppText>
      {hasMutedBadge && <Badge icon="volume-mute" label="Muted" color="warning" />}
      {!hasMutedBadge && hint && (
        <AppText
          variant="caption"
          color="onSurfaceVariant"
          allowFontScaling={false}
          isCentered
          style={[createFontStyle(hintFontSize), { maxWidth: HINT_WIDTH_EM * hintFontSize }]}
        >
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', gap: spacing.xs, paddingBottom: spacing.sm },
});
