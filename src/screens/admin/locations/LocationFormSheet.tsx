import { joiResolver } from '@hookform/resolvers/joi';
import Building from 'lucide-react-native/icons/building';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/buttons/Button';
import { FormTextField } from '../../../components/inputs/FormTextField';
import { FormSheet } from '../../../components/sheets/FormSheet';
import { MAX_NAME_LENGTH } from '../../../constants/text-limits';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { locationSchema, type LocationValues } from './location-schemas';

interface LocationFormSheetProps {
  isOpen: boolean;
  title: string;
  location?: LocationValues;
  isSaving: boolean;
  onSubmit(values: LocationValues): void;
  onClose(): void;
}

export function LocationFormSheet({
  location,
  isSaving,
  onSubmit,
  ...sheetProps
}: LocationFormSheetProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const form = useForm<LocationValues>({
    values: { name: location?.name ?? '', city: location?.city ?? '' },
    resolver: joiResolver(locationSchema),
  });
  const submitForm = form.handleSubmit(onSubmit);

  const footer = (
    <Button
      label={t('common.save')}
      isDisabled={!isOnline}
      isLoading={isSaving}
      onPress={submitForm}
    />
  );

  return (
    <FormSheet {...sheetProps} form={form} footer={footer}>
      <FormTextField
        control={form.control}
        name="name"
        icon={Building}
        label={t('adminLocations.location.name')}
        placeholder={t('adminLocations.location.namePlaceholder')}
        autoCapitalize="words"
        autoFocus={!location}
        maxLength={MAX_NAME_LENGTH}
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('city')}
      />
      <FormTextField
        control={form.control}
        name="city"
        icon={MapPin}
        label={t('adminLocations.location.city')}
        placeholder={t('adminLocations.location.cityPlaceholder')}
        autoCapitalize="words"
        textContentType="addressCity"
        maxLength={MAX_NAME_LENGTH}
        returnKeyType="done"
        onSubmitEditing={isSaving ? undefined : submitForm}
      />
    </FormSheet>
  );
}
