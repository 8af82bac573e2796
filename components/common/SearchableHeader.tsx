import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useBackHandler } from '@/hooks/useBackHandler';
import { useDisclosure } from '@/hooks/useDisclosure';

import { IconButton } from './IconButton';
import { HeaderRow, ScreenHeader } from './ScreenHeader';
import { SearchField } from './SearchField';
import { TextButton } from './TextButton';

interface SearchableHeaderProps {
  title: string;
  searchLabel: string;
  searchText: string;
  onChangeSearchText: (text: string) => void;
  /** Controls after the search button. */
  children: ReactNode;
}

/** A screen header whose search button replaces it with a search field. */
export function SearchableHeader({
  title,
  searchLabel,
  searchText,
  onChangeSearchText,
  children,
}: SearchableHeaderProps): ReactNode {
  const search = useDisclosure();
  const isFocused = useIsFocused();

  function cancelSearch(): void {
    onChangeSearchText('');
    search.close();
  }

  useBackHandler(cancelSearch, search.isOpen && isFocused);

  if (!search.isOpen) {
    return (
      <ScreenHeader title={title}>
        <IconButton icon="search-outline" label="Search" onPress={search.open} />
        {children}
      </ScreenHeader>
    );
  }
  return (
    <HeaderRow>
      <View style={styles.field}>
        <SearchField
          label={searchLabel}
          value={searchText}
          onChangeText={onChangeSearchText}
          autoFocus
        />
      </View>
      <TextButton label="Cancel" accessibilityLabel="Cancel search" onPress={cancelSearch} />
    </HeaderRow>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1 },
});
