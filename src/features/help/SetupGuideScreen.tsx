import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { PairingButtons } from '@/features/pairing/components/PairingButtons';
import { PluginIllustration } from '@/features/pairing/components/PluginIllustration';
import { onboardingCompleted } from '@/features/settings/preferences-slice';
import { createResetToHomeAction } from '@/navigation/routes';
import { useAppDispatch } from '@/store/hooks';
import { sizes, spacing } from '@/theme/tokens';
import { AppText } from '@/ui/AppText';
import { Glow } from '@/ui/Glow';
import { BrandHeader, StackHeader } from '@/ui/headers';
import { ScalePressable } from '@/ui/ScalePressable';
import { ScreenLayout } from '@/ui/ScreenLayout';
import { useIsCompact } from '@/ui/use-is-compact';

import { COMPATIBILITY_NOTES } from './compatibility-notes';
import { CompatibilityLink } from './components/CompatibilityLink';
import { SetupSteps } from './components/SetupSteps';

export function SetupGuideScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const isCompact = useIsCompact();
  const [isFirstScreen] = useState(() => !navigation.canGoBack());

  function completeGuide(): void {
    dispatch(onboardingCompleted());
    navigation.dispatch(createResetToHomeAction());
  }

  const doneButton = (
    <ScalePressable style={styles.doneButton} onPress={completeGuide}>
      <AppText variant="heading" color="primary" isFontScaleLimited>
        Done
      </AppText>
    </ScalePressable>
  );

  return (
    <ScreenLayout
      backdrop={<Glow />}
      header={
        isFirstScreen ? (
          <BrandHeader accessory={doneButton} />
        ) : (
          <StackHeader title="Setup guide" accessory={doneButton} />
        )
      }
      contentStyle={isCompact && styles.compactSpacing}
      footer={<PairingButtons />}
    >
      <View style={[styles.guide, isCompact && styles.compactSpacing]}>
        <PluginIllustration />
        <AppText
          role="heading"
          variant={isCompact ? 'heading' : 'display'}
          isCentered={isCompact}
          isFontScaleLimited
        >
          Hear your mix{isCompact ? ' ' : '\n'}on your phone, live.
        </AppText>
        <SetupSteps />
      </View>
      <CompatibilityLink description={COMPATIBILITY_NOTES.unsupportedSummary} />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  doneButton: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
  guide: { flexGrow: 1, justifyContent: 'center', gap: spacing.xxl },
  compactSpacing: { gap: spacing.md },
});
