import { useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { Button } from '../../../components/buttons/Button';
import { StatusMessage } from '../../../components/feedback/StatusMessage';
import { ListGroup } from '../../../components/lists/ListGroup';
import { Sheet } from '../../../components/sheets/Sheet';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { replacementDeskRequested } from '../../../redux/booking-draft-slice';
import { RefusalRow } from './RefusalRow';
import type { IncompleteGroup } from './useBookingConfirmation';

const EMPTY_GROUP: IncompleteGroup = { groupId: '', results: [], desks: [] };

interface RefusalSheetProps {
  group?: IncompleteGroup;
  onClose(): void;
}

/** Lists the desk-days that the server refused, each with its reason. */
export function RefusalSheet({ group, onClose }: RefusalSheetProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { groupId, results, desks } = group ?? EMPTY_GROUP;
  const refusals = results.filter(result => result.error);
  const bookedCount = results.length - refusals.length;
  const outcome = bookedCount > 0 ? 'partial' : 'failed';
  const title = t(`deskSelection.result.${outcome}Title`, {
    bookedCount,
    totalCount: results.length,
  });
  useAnnouncement(group && title);

  function pickAnotherDesk(): void {
    onClose();
    dispatch(replacementDeskRequested({ groupId, dates: refusals.map(refusal => refusal.date) }));
  }

  function openBookings(): void {
    onClose();
    navigation.navigate('Tabs', { screen: 'MyBookings' });
  }

  return (
    <Sheet
      isOpen={group !== undefined}
      onClose={onClose}
      footer={
        <>
          <Button label={t('deskSelection.result.pickAnother')} onPress={pickAnotherDesk} />
          <Button
            variant="secondary"
            label={t('deskSelection.result.viewBookings')}
            onPress={openBookings}
          />
        </>
      }
    >
      <StatusMessage
        icon={CircleAlert}
        tone={outcome === 'partial' ? 'warning' : 'danger'}
        title={title}
        description={t(`deskSelection.result.${outcome}Description`)}
      />
      <ListGroup>
        {refusals.map(refusal => (
          <RefusalRow
            key={`${refusal.date}/${refusal.deskId}`}
            result={refusal}
            deskLabel={desks.find(desk => desk.id === refusal.deskId)?.label ?? ''}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
