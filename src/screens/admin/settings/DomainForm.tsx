import { joiResolver } from '@hookform/resolvers/joi';
import AtSign from 'lucide-react-native/icons/at-sign';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/buttons/Button';
import { FormTextField } from '../../../components/inputs/FormTextField';
import { buildDomainSchema } from './settings-schemas';

interface DomainFormProps {
  existingDomains: string[];
  onSubmit(domain: string): void;
}

export function DomainForm({ existingDomains, onSubmit }: DomainFormProps): ReactElement {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm<{ domain: string }>({
    defaultValues: { domain: '' },
    resolver: joiResolver(buildDomainSchema(existingDomains)),
  });
  const submitForm = handleSubmit(({ domain }) => onSubmit(domain));

  return (
    <>
      <FormTextField
        control={control}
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
      <Button label={t('adminOffice.settings.domains.submit')} onPress={submitForm} />
    </>
  );
}
