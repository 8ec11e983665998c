import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/tokens';
import { AppText } from '@/ui/AppText';
import { Icon } from '@/ui/Icon';
import { IconTile } from '@/ui/IconTile';

const TILE_SIZE = 60;

const REQUIREMENTS = [
  { icon: 'laptop-outline', label: 'macOS' },
  { icon: 'extension-puzzle-outline', label: 'VST3 host' },
  { icon: 'wifi', label: 'Same Wi-Fi' },
] as const;

export function RequirementTiles(): ReactElement {
  return (
    <View accessible style={styles.row}>
      {REQUIREMENTS.map(({ icon, label }, index) => (
        <Fragment key={label}>
          {index > 0 && (
            <View style={styles.separator}>
              <Icon name="add" color="onSurfaceMuted" size={18} />
            </View>
          )}
          <View style={styles.requirement}>
            <IconTile icon={icon} size={TILE_SIZE} isAccented />
            <AppText variant="captionStrong" isCentered isFontScaleLimited>
              {label}
            </AppText>
          </View>
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'center' },
  separator: { height: TILE_SIZE, justifyContent: 'center' },
  requirement: { flex: 1, maxWidth: 104, alignItems: 'center', gap: spacing.sm },
});
