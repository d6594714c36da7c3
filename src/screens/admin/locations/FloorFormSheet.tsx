import { joiResolver } from '@hookform/resolvers/joi';
import Layers from 'lucide-react-native/icons/layers';
import type { ReactElement, ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/buttons/Button';
import { FormTextField } from '../../../components/inputs/FormTextField';
import { FormSheet } from '../../../components/sheets/FormSheet';
import { MAX_NAME_LENGTH } from '../../../constants/text-limits';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { floorSchema, type FloorValues } from './location-schemas';

interface FloorFormSheetProps {
  isOpen: boolean;
  title: string;
  subtitle?: string;
  floor?: FloorValues;
  isSaving: boolean;
  /** Rendered below the Save button. */
  children?: ReactNode;
  onSubmit(values: FloorValues): void;
  onClose(): void;
}

export function FloorFormSheet({
  floor,
  isSaving,
  children,
  onSubmit,
  ...sheetProps
}: FloorFormSheetProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const form = useForm<FloorValues>({
    values: { name: floor?.name ?? '' },
    resolver: joiResolver(floorSchema),
  });
  const submitForm = form.handleSubmit(onSubmit);

  return (
    <FormSheet {...sheetProps} form={form}>
      <FormTextField
        control={form.control}
        name="name"
        icon={Layers}
        label={t('adminLocations.floor.name')}
        placeholder={t('adminLocations.floor.namePlaceholder')}
        autoFocus={!floor}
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
      {children}
    </FormSheet>
  );
}
