import { MAX_SEARCH_QUERY_LENGTH } from '@surimono/contracts/search';
import type { StyleProp, ViewStyle } from 'react-native';
import { SearchField } from '@/components/common/SearchField';
import type { AssetSearch } from '@/hooks/useAssetSearch';

interface AssetSearchFieldProps {
  search: AssetSearch;
  placeholder: string;
  style?: StyleProp<ViewStyle>;
}

export function AssetSearchField({ search, ...fieldProps }: AssetSearchFieldProps) {
  return (
    <SearchField
      {...fieldProps}
      value={search.text}
      maxLength={MAX_SEARCH_QUERY_LENGTH}
      onFocus={search.startEditing}
      onChangeText={search.changeText}
      onSubmitEditing={() => search.submitText(search.text)}
    />
  );
}
