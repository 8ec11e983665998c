import { type ReactElement, type ReactNode, useState } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_NAME_LENGTH } from '@/features/hosts/host-name';
import { spacing } from '@/theme/tokens';
import { AppText } from '@/ui/AppText';
import { FieldError } from '@/ui/FieldError';
import { StackHeader } from '@/ui/headers';
import { ScreenLayout } from '@/ui/ScreenLayout';
import { TextField, type TextFieldProps } from '@/ui/TextField';

import { MAX_PORT, MIN_PORT } from '../address';

interface HostFormLayoutProps {
  title: string;
  instructions: ReactNode;
  ipField: Partial<TextFieldProps>;
  portField: Partial<TextFieldProps>;
  nameField: Partial<TextFieldProps>;
  submitButton: ReactNode;
}

/** The address and name fields, with `submitButton` kept above the keyboard. */
export function HostFormLayout({
  title,
  instructions,
  ipField,
  portField,
  nameField,
  submitButton,
}: HostFormLayoutProps): ReactElement {
  const insets = useSafeAreaInsets();
  const [isNameFocused, setIsNameFocused] = useState(false);
  return (
    // The keyboard covers the bottom inset, which the footer's padding already includes.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={styles.screen}
    >
      <ScreenLayout
        header={<StackHeader title={title} />}
        footer={submitButton}
        isPinnedToEnd={isNameFocused}
      >
        <AppText variant="body" color="onSurfaceVariant">
          {instructions}
        </AppText>
        <View style={styles.address}>
          <View style={styles.addressFields}>
            <TextField
              label="IP address"
              keyboardType="decimal-pad"
              isMonospaced
              containerStyle={styles.ipField}
              {...ipField}
            />
            <TextField
              label="Port"
              keyboardType="number-pad"
              isMonospaced
              containerStyle={styles.portField}
              {...portField}
            />
          </View>
          {ipField.isInvalid && (
            <FieldError message="Invalid IP" hint="Use four numbers from 0 to 255." />
          )}
          {portField.isInvalid && (
            <FieldError message="Invalid port" hint={`Use ${MIN_PORT} to ${MAX_PORT}.`} />
          )}
        </View>
        <TextField
          label="Name (optional)"
          autoCapitalize="words"
          maxLength={MAX_NAME_LENGTH}
          onFocus={() => setIsNameFocused(true)}
          onBlur={() => setIsNameFocused(false)}
          {...nameField}
        />
      </ScreenLayout>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  address: { gap: spacing.sm },
  addressFields: { flexDirection: 'row', gap: spacing.sm },
  ipField: { flex: 1 },
  portField: { width: 92 },
});
