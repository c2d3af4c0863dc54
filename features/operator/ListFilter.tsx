import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceGroup, type ChoiceOption } from '@/components/ui/ChoiceGroup';
import { IconButton } from '@/components/ui/IconButton';
import { TextField } from '@/components/ui/TextField';
import { MAX_SEARCH_LENGTH } from '@/domain/operator/inputSchemas';
import type { ListFilterModel } from '@/types/operator';

export function ListFilter<Filter extends string>({
  options,
  filter,
  onFilterChange,
  searchText,
  onSearchTextChange,
}: ListFilterModel<Filter> & { options: ChoiceOption<Filter>[] }): ReactElement {
  const { t } = useTranslation();

  return (
    <>
      <TextField
        label={t('operator.search')}
        isLabelHidden
        placeholder={t('operator.search')}
        icon="search"
        value={searchText}
        onChangeText={onSearchTextChange}
        maxLength={MAX_SEARCH_LENGTH}
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="search"
        trailing={
          searchText ? (
            <IconButton
              icon="close"
              accessibilityLabel={t('operator.clearSearch')}
              onPress={() => onSearchTextChange('')}
            />
          ) : null
        }
      />
      {searchText ? null : (
        <ChoiceGroup
          layout="segments"
          label={t('operator.filter')}
          isLabelHidden
          options={options}
          value={filter}
          onChange={onFilterChange}
        />
      )}
    </>
  );
}
