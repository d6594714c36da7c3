import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryFallback } from '../../../components/feedback/QueryFallback';
import { Screen } from '../../../components/layout/Screen';
import { ScreenHeader } from '../../../components/layout/ScreenHeader';
import { useAdminDesks } from '../../../hooks/useAdminDesks';
import { useAdminLocations } from '../../../hooks/useAdminLocations';
import { DeletedState } from '../DeletedState';
import { FloorEditor } from './FloorEditor';
import { FloorEditorSkeleton } from './FloorEditorSkeleton';

export function FloorEditorScreen({ route }: StaticScreenProps<{ floorId: string }>): ReactElement {
  const { floorId } = route.params;
  const { t } = useTranslation();
  const locationsQuery = useAdminLocations();
  const desksQuery = useAdminDesks(floorId);
  const floors = locationsQuery.data?.flatMap(location => location.floors);
  const floor = floors?.find(({ id }) => id === floorId);

  if (floor && desksQuery.data) {
    return <FloorEditor floor={floor} savedDesks={desksQuery.data} />;
  }

  const isDeleted = !floor && locationsQuery.isSuccess && locationsQuery.fetchStatus === 'idle';
  return (
    <Screen>
      <ScreenHeader title={floor?.name ?? t('adminLocations.floor.title')} />
      {isDeleted ? (
        <DeletedState recordType="floor" />
      ) : (
        <QueryFallback
          query={floor ? desksQuery : locationsQuery}
          skeleton={<FloorEditorSkeleton />}
        />
      )}
    </Screen>
  );
}
