import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FieldMessage } from '../../../components/inputs/FieldMessage';
import { SectionHeader } from '../../../components/lists/SectionHeader';
import { spacing } from '../../../themes/dimensions';

interface SettingsSectionProps {
  title: string;
  children: ReactNode;
  hint?: string;
  errorMessage?: string;
}

export function SettingsSection({
  title,
  children,
  hint,
  errorMessage,
}: SettingsSectionProps): ReactElement {
  return (
    <View>
      <SectionHeader title={title} />
      <View style={styles.content}>
        {children}
        <FieldMessage hint={hint} errorMessage={errorMessage} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm },
});
