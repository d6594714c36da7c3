import { joiResolver } from '@hookform/resolvers/joi';
import Building from 'lucide-react-native/icons/building';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/buttons/Button';
import { FormTextField } from '../../../components/inputs/FormTextField';
import { useIsOnline } from '../../../hooks/useIsOnline';
import type { Schema } from '../../../types/api';
import { locationSchema, MAX_NAME_LENGTH } from './location-schemas';

interface LocationFormProps {
  location?: Schema<'AdminLocation'>;
  isSaving: boolean;
  onSubmit(values: Schema<'LocationCreate'>): void;
}

export function LocationForm({ location, isSaving, onSubmit }: LocationFormProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { control, handleSubmit, setFocus } = useForm<Schema<'LocationCreate'>>({
    defaultValues: { name: location?.name ?? '', city: location?.city ?? '' },
    resolver: joiResolver(locationSchema),
  });
  const submitForm = handleSubmit(onSubmit);

  return (
    <>
      <FormTextField
        control={control}
        name="name"
        icon={Building}
        label={t('adminLocations.location.name')}
        placeholder={t('adminLocations.location.namePlaceholder')}
        autoCapitalize="words"
        maxLength={MAX_NAME_LENGTH}
        returnKeyType="next"
        onSubmitEditing={() => setFocus('city')}
      />
      <FormTextField
        control={control}
        name="city"
        icon={MapPin}
        label={t('adminLocations.location.city')}
        autoCapitalize="words"
        textContentType="addressCity"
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
