import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../../components/buttons/Chip';
import { spacing } from '../../../themes/dimensions';
import { DomainFormSheet } from './DomainFormSheet';
import { SettingsSection } from './SettingsSection';
import type { SettingsControl } from './useSettingsForm';

interface DomainsSectionProps {
  control: SettingsControl;
}

export function DomainsSection({ control }: DomainsSectionProps): ReactElement {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'allowedDomains' });
  const [isAdding, setIsAdding] = useState(false);
  const domains = field.value;

  function addDomain(domain: string): void {
    field.onChange([...domains, domain].sort());
    setIsAdding(false);
  }

  return (
    <SettingsSection
      title={t('adminOffice.settings.domains.title')}
      hint={t(`adminOffice.settings.domains.${domains.length > 0 ? 'hint' : 'emptyHint'}`)}
    >
      <View style={styles.chips}>
        {domains.map(domain => (
          <Chip
            key={domain}
            label={domain}
            accessibilityLabel={t('adminOffice.settings.domains.remove', { domain })}
            trailingIcon={X}
            onPress={() => field.onChange(domains.filter(other => other !== domain))}
          />
        ))}
        <Chip
          label={t('adminOffice.settings.domains.add')}
          leadingIcon={Plus}
          onPress={() => setIsAdding(true)}
        />
      </View>
      <DomainFormSheet
        isOpen={isAdding}
        existingDomains={domains}
        onSubmit={addDomain}
        onClose={() => setIsAdding(false)}
      />
    </SettingsSection>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
