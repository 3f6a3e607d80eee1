import {ScrollView, StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Divider} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {QueryContent} from '../../components/QueryContent';
import {useContentPadding} from '../../components/Screen';
import {useShowPlace} from '../../hooks/useMap';
import {usePlaceSearch} from '../../hooks/usePlaces';
import {spacing} from '../../styles/theme';
import type {Place} from '../../types/search';
import {PlaceIcon} from './PlaceIcon';
import {ResultRow} from './ResultRow';

function PlaceList({query, places}: {query: string; places: Place[]}) {
  const showPlace = useShowPlace();
  if (places.length === 0) {
    return (
      <EmptyState
        icon="search-off"
        title="No places found"
        message="Check the spelling, or try a larger town nearby."
      />
    );
  }
  return (
    <>
      {places.map(({name, region, lat, lng}, index) => (
        <View key={index}>
          <ResultRow
            query={query}
            title={name}
            subtitle={region}
            leading={<PlaceIcon name="location-city" />}
            onPress={() => showPlace({name, position: {lat, lng}})}
          />
          <Divider />
        </View>
      ))}
      <AppText variant="label" color="textSecondary" style={styles.credit}>
        Place names from GeoNames, CC BY 4.0
      </AppText>
    </>
  );
}

function PlaceMatches({query}: {query: string}) {
  return (
    <QueryContent query={usePlaceSearch(query)}>
      {places => <PlaceList query={query} places={places} />}
    </QueryContent>
  );
}

export function PlaceResults({query}: {query: string}) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={[styles.content, useContentPadding()]}>
      {query === '' ? (
        <EmptyState
          icon="travel-explore"
          title="Find a town or village"
          message="Type its name, or paste coordinates such as 52.41, 4.97."
        />
      ) : (
        <PlaceMatches query={query} />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1},
  credit: {marginTop: spacing.lg},
});
