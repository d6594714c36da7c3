import Ban from 'lucide-react-native/icons/ban';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../../../components/buttons/Chip';
import { FieldMessage } from '../../../../components/inputs/FieldMessage';
import { SearchField } from '../../../../components/inputs/SearchField';
import { spacing } from '../../../../themes/dimensions';
import type { EditorDesk } from '../../../../utils/desk-edits';
import { matchesSearch } from '../../../../utils/desk-filters';

const MAX_RESULT_COUNT = 20;

export interface DeskSearchProps {
  desks: EditorDesk[];
  onSelect(deskId: string): void;
}

/** Selects a desk without the plan, which a screen reader cannot use. */
export function DeskSearch({ desks, onSelect }: DeskSearchProps): ReactElement {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const matches = desks.filter(desk => matchesSearch([desk.label], search));
  const hiddenCount = matches.length - MAX_RESULT_COUNT;

  return (
    <>
      <SearchField label={t('floorEditor.search.field')} value={search} onChangeText={setSearch} />
      <View style={styles.results}>
        {matches.slice(0, MAX_RESULT_COUNT).map(({ id, label, enabled }) => (
          <Chip
            key={id}
            label={label}
            accessibilityLabel={t('common.deskName', { label })}
            leadingIcon={enabled ? undefined : Ban}
            onPress={() => onSelect(id)}
          />
        ))}
        {matches.length === 0 && <FieldMessage hint={t('floorEditor.search.noMatch')} />}
      </View>
      {hiddenCount > 0 && (
        <FieldMessage hint={t('floorEditor.search.moreMatches', { hiddenCount })} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  results: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
