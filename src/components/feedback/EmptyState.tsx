import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useBottomInset } from '../../hooks/useBottomInset';
import { spacing } from '../../themes/dimensions';
import { StatusMessage, type StatusMessageProps } from './StatusMessage';

/** A `StatusMessage` centred in the rest of the screen. */
export function EmptyState(props: StatusMessageProps): ReactElement {
  const paddingBottom = useBottomInset();

  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom }]}
    >
      <StatusMessage {...props} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', padding: spacing.xl },
});
