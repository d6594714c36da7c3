import { joiResolver } from '@hookform/resolvers/joi';
import Layers from 'lucide-react-native/icons/layers';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/buttons/Button';
import { FormTextField } from '../../../components/inputs/FormTextField';
import { useIsOnline } from '../../../hooks/useIsOnline';
import type { Schema } from '../../../types/api';
import { floorSchema, MAX_NAME_LENGTH } from './location-schemas';

interface FloorFormProps {
  initialName?: string;
  isSaving: boolean;
  onSubmit(values: Schema<'FloorCreate'>): void;
}

export function FloorForm({ initialName = '', isSaving, onSubmit }: FloorFormProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { control, handleSubmit } = useForm<Schema<'FloorCreate'>>({
    defaultValues: { name: initialName },
    resolver: joiResolver(floorSchema),
  });
  const submitForm = handleSubmit(onSubmit);

  return (
    <>
      <FormTextField
        control={control}
        name="name"
        icon={Layers}
        label={t('adminLocations.floor.name')}
        placeholder={t('adminLocations.floor.namePlaceholder')}
        maxLength={MAX_NAME_LENGTH}
        returnKeyType="done"
        onSubmitEditing={isSaving ? undefined : submitForm}
      />
      <Button
        label={t('common.save')}
        isDisabled={!isOnline}
        isLoading={isSaving}
        onPress={submitForm}
      />
    </>
  );
}
