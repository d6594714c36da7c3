import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { Button } from '../../../components/buttons/Button';
import { FormTextField } from '../../../components/inputs/FormTextField';
import { Screen } from '../../../components/layout/Screen';
import { ScreenHeader } from '../../../components/layout/ScreenHeader';
import { ScrollContent } from '../../../components/layout/ScrollContent';
import { SectionHeader } from '../../../components/lists/SectionHeader';
import { DiscardChangesDialog } from '../../../components/sheets/DiscardChangesDialog';
import { useClosureImpact } from '../../../hooks/useClosures';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useServerClock } from '../../../hooks/useServerClock';
import { REASON_INPUT, useReasonForm } from '../useReasonForm';
import { ClosureConfirmDialog, type ClosureReview } from './ClosureConfirmDialog';
import { ClosureImpactNotice } from './ClosureImpactNotice';
import { PeriodPicker } from './PeriodPicker';

type NewClosureScreenProps = StaticScreenProps<{ locationId: string; locationName: string }>;

export function NewClosureScreen({ route }: NewClosureScreenProps): ReactElement {
  const { locationId, locationName } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const today = useServerClock().date;
  const [period, setPeriod] = useState({ startDate: today, endDate: today });
  const [review, setReview] = useState<ClosureReview | null>(null);
  const [isSaved, setIsSaved] = useState(false);
  const { control, formState, handleSubmit } = useReasonForm();
  const impact = useClosureImpact(locationId, period);

  // Leaving waits for the render that lifts the question about unsaved changes.
  useEffect(() => {
    if (isSaved) {
      navigation.goBack();
    }
  }, [isSaved, navigation]);

  const reviewClosure = handleSubmit(async ({ reason }) => {
    Keyboard.dismiss();
    // People may have booked since the dates were chosen.
    const { data, isSuccess } = await impact.refetch();
    if (isSuccess) {
      setReview({ closure: { ...period, reason }, bookingCount: data.bookingCount });
    }
  });

  return (
    <Screen>
      <ScreenHeader title={t('adminOffice.closures.newTitle')} />
      <ScrollContent
        footer={
          <Button
            label={t('adminOffice.closures.review')}
            isDisabled={!isOnline}
            isLoading={formState.isSubmitting}
            onPress={reviewClosure}
          />
        }
      >
        <View>
          <SectionHeader title={locationName} />
          <PeriodPicker period={period} today={today} onChange={setPeriod} />
        </View>
        <FormTextField
          {...REASON_INPUT}
          control={control}
          name="reason"
          placeholder={t('adminOffice.closures.reasonPlaceholder')}
          hint={t('adminOffice.closures.reasonHint')}
        />
        <ClosureImpactNotice impact={impact} />
      </ScrollContent>
      <ClosureConfirmDialog
        locationId={locationId}
        locationName={locationName}
        review={review}
        onSaved={() => setIsSaved(true)}
        onClose={() => setReview(null)}
      />
      <DiscardChangesDialog hasChanges={formState.isDirty && !isSaved} />
    </Screen>
  );
}
