import { joiResolver } from '@hookform/resolvers/joi';
import AtSign from 'lucide-react-native/icons/at-sign';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/buttons/Button';
import { FormTextField } from '../../../components/inputs/FormTextField';
import { FormSheet } from '../../../components/sheets/FormSheet';
import { buildDomainSchema } from './settings-schemas';

interface DomainFormSheetProps {
  isOpen: boolean;
  existingDomains: string[];
  onSubmit(domain: string): void;
  onClose(): void;
}

export function DomainFormSheet({
  isOpen,
  existingDomains,
  onSubmit,
  onClose,
}: DomainFormSheetProps): ReactElement {
  const { t } = useTranslation();
  const form = useForm<{ domain: string }>({
    defaultValues: { domain: '' },
    resolver: joiResolver(buildDomainSchema(existingDomains)),
  });
  const submitForm = form.handleSubmit(({ domain }) => onSubmit(domain));

  return (
    <FormSheet
      isOpen={isOpen}
      form={form}
      title={t('adminOffice.settings.domains.add')}
      subtitle={t('adminOffice.settings.domains.sheetDescription')}
      footer={<Button label={t('adminOffice.settings.domains.submit')} onPress={submitForm} />}
      onClose={onClose}
    >
      <FormTextField
        control={form.control}
        name="domain"
        icon={AtSign}
        label={t('adminOffice.settings.domains.label')}
        placeholder={t('adminOffice.settings.domains.placeholder')}
        hint={t('adminOffice.settings.domains.fieldHint')}
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        inputMode="email"
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
    </FormSheet>
  );
}
