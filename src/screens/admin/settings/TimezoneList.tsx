import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { Touchable } from '../../../components/buttons/Touchable';
import { SearchField } from '../../../components/inputs/SearchField';
import { Divider } from '../../../components/lists/Divider';
import { ListRow } from '../../../components/lists/ListRow';
import { Typography } from '../../../components/typography/Typography';
import { useServerClock } from '../../../hooks/useServerClock';
import { useTimeFormats } from '../../../hooks/useTimeFormats';
import { sizes } from '../../../themes/dimensions';
import { useColors } from '../../../themes/theme';
import { convertToWallClock } from '../../../utils/calendar-dates';
import { formatTimezone, formatUtcOffset, searchTimezones } from './timezones';

// Taller than any phone, so that the sheet keeps its full height while the results change.
const PREFERRED_LIST_HEIGHT = 1000;

export interface TimezoneListProps {
  value: string;
  onChange(timezone: string): void;
}

export function TimezoneList({ value, onChange }: TimezoneListProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { timestampMs } = useServerClock();
  const { formatTime } = useTimeFormats();
  const [search, setSearch] = useState('');

  function renderTimezone(timezone: string): ReactElement {
    const isSelected = timezone === value;
    const nameParts = formatTimezone(timezone).split('/');
    const localTime = formatTime(convertToWallClock(timestampMs, timezone).time);
    return (
      <Touchable role="radio" aria-checked={isSelected} onPress={() => onChange(timezone)}>
        <ListRow
          title={nameParts.at(-1) ?? timezone}
          titleVariant={isSelected ? 'bodyStrong' : 'body'}
          subtitle={`${nameParts[0]} · ${formatUtcOffset(timezone, timestampMs)}`}
          value={localTime}
          trailing={isSelected && <CircleCheck size={sizes.iconLarge} color={colors.primaryText} />}
        />
      </Touchable>
    );
  }

  return (
    <>
      <SearchField
        label={t('adminOffice.settings.timezone.search')}
        value={search}
        onChangeText={setSearch}
      />
      <FlatList
        data={searchTimezones(search, value)}
        keyExtractor={timezone => timezone}
        renderItem={({ item }) => renderTimezone(item)}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={
          <Typography color="textMuted" align="center">
            {t('adminOffice.settings.timezone.noMatch')}
          </Typography>
        }
        keyboardShouldPersistTaps="handled"
        style={styles.list}
      />
    </>
  );
}

const styles = StyleSheet.create({
  list: { height: PREFERRED_LIST_HEIGHT, flexShrink: 1 },
});
