import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/feedback/Badge';
import { spacing } from '../../themes/dimensions';
import { checkPasswordRules } from '../../utils/password-rules';

interface PasswordHintsProps {
  password: string;
}

export function PasswordHints({ password }: PasswordHintsProps): ReactElement {
  const { t } = useTranslation();

  return (
    <View style={styles.hints}>
      {checkPasswordRules(password).map(({ rule, isMet }) => {
        const label = t(`account.passwordRules.${rule}`);
        return (
          <View
            key={rule}
            accessible
            aria-label={t(`account.passwordRules.${isMet ? 'met' : 'unmet'}`, { label })}
          >
            {isMet ? (
              <Badge label={label} tone="success" icon={Check} />
            ) : (
              <Badge label={label} tone="neutral" />
            )}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  hints: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: -spacing.xs },
});
