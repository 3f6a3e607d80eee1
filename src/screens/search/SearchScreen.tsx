import {useDeferredValue, useState} from 'react';
import {Keyboard, StyleSheet, View} from 'react-native';
import {KeyboardAvoidingView} from 'react-native-keyboard-controller';
import {Divider} from '../../components/Card';
import {IconButton} from '../../components/IconButton';
import {Screen} from '../../components/Screen';
import {SearchField} from '../../components/SearchField';
import {UnderlinedTabs} from '../../components/UnderlinedTabs';
import {useShowPlace} from '../../hooks/useMap';
import {spacing} from '../../styles/theme';
import type {LatLng} from '../../types/geometry';
import type {AppScreenProps} from '../../types/navigation';
import {FIELD_ZOOM} from '../../utils/map/camera';
import {
  formatCoordinates,
  parseCoordinates,
} from '../../utils/search/parseCoordinates';
import {CoordinatesRow} from './CoordinatesRow';
import {PlaceResults} from './PlaceResults';
import {PointResults} from './PointResults';

const MAX_TEXT_LENGTH = 200;
const TABS = [
  {value: 'points', label: 'Points'},
  {value: 'places', label: 'Places'},
] as const;

export function SearchScreen({navigation}: AppScreenProps<'Search'>) {
  const [text, setText] = useState('');
  const [tab, setTab] = useState<'points' | 'places'>('points');
  // Typing stays responsive while thousands of points are searched.
  const query = useDeferredValue(text.trim());
  const position = parseCoordinates(text);
  const showPlace = useShowPlace();

  function showPosition(target: LatLng) {
    Keyboard.dismiss();
    showPlace({name: formatCoordinates(target), position: target}, FIELD_ZOOM);
  }

  const header = (
    <View style={styles.header}>
      <IconButton
        icon="arrow-back"
        accessibilityLabel="Back"
        onPress={navigation.goBack}
      />
      <View style={styles.fill}>
        <SearchField
          autoFocus
          placeholder={`Search ${tab}`}
          maxLength={MAX_TEXT_LENGTH}
          value={text}
          onChangeText={setText}
          onSubmitEditing={() => position && showPosition(position)}
        />
      </View>
    </View>
  );
  return (
    <Screen header={header}>
      <UnderlinedTabs
        accessibilityLabel="Kind of result"
        options={TABS}
        value={tab}
        onChange={value => setTab(value)}
      />
      {position && (
        <View style={styles.coordinates}>
          <CoordinatesRow
            position={position}
            onPress={() => showPosition(position)}
          />
          <Divider />
        </View>
      )}
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {tab === 'points' && (
          <PointResults
            query={query}
            isEmptyStateHidden={position !== null}
            onSearchPlaces={() => setTab('places')}
          />
        )}
        {tab === 'places' && !position && <PlaceResults query={query} />}
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: spacing.xs,
    paddingRight: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
  fill: {flex: 1},
  coordinates: {paddingHorizontal: spacing.lg, paddingTop: spacing.sm},
});
