import {FlashList, type FlashListRef} from '@shopify/flash-list';
import {useEffect, useRef} from 'react';
import {StyleSheet, View} from 'react-native';
import {Divider, SectionTitle} from '../../components/Card';
import {OfflineBanner} from '../../components/OfflineBanner';
import {useContentPadding} from '../../components/Screen';
import {useFormatters} from '../../hooks/useFormatters';
import {useOwners} from '../../hooks/usePoints';
import {usePointSearch, useSearchScopes} from '../../hooks/usePointSearch';
import {spacing} from '../../styles/theme';
import type {CachedPoint} from '../../types/point';
import {NoPointsFound} from './NoPointsFound';
import {PointResultRow} from './PointResultRow';
import {SearchScopeControls} from './SearchScopeControls';

interface PointResultsProps {
  query: string;
  isEmptyStateHidden: boolean;
  onSearchPlaces(): void;
}

export function PointResults({
  query,
  isEmptyStateHidden,
  onSearchPlaces,
}: PointResultsProps) {
  const list = useRef<FlashListRef<CachedPoint>>(null);
  const [scopes] = useSearchScopes();
  const {matches, findField} = usePointSearch(query, scopes);
  const owners = useOwners();
  const padding = useContentPadding();
  const {formatCount} = useFormatters();

  useEffect(() => {
    list.current?.scrollToTop();
  }, [query]);

  if (matches.length === 0 && isEmptyStateHidden) {
    return null;
  }
  return (
    <FlashList
      ref={list}
      data={matches}
      keyExtractor={point => point.id}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{disabled: true}}
      contentContainerStyle={padding}
      ListHeaderComponent={
        <View style={styles.header}>
          <OfflineBanner detail="searching your saved map" />
          <SearchScopeControls />
          {matches.length > 0 && (
            <SectionTitle title={formatCount(matches.length, 'point')} />
          )}
        </View>
      }
      ItemSeparatorComponent={Divider}
      ListEmptyComponent={
        <NoPointsFound query={query} onSearchPlaces={onSearchPlaces} />
      }
      renderItem={({item}) => (
        <PointResultRow
          point={item}
          field={findField(item)}
          query={query}
          owner={owners.find(owner => owner.id === item.ownerId)}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  header: {gap: spacing.md, paddingVertical: spacing.xs},
});
