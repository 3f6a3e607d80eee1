import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {RowGroup} from '../../../components/Card';
import {ChoiceRow} from '../../../components/ChoiceRow';
import {FieldError} from '../../../components/FieldFrame';
import {ListRow} from '../../../components/ListRow';
import {POINT_ICONS} from '../../../components/pointIcons';
import {Toggle} from '../../../components/Toggle';
import {useOwner} from '../../../hooks/usePoints';
import type {PostTargetChoice} from '../../../hooks/usePostTarget';
import {sizes, spacing} from '../../../styles/theme';
import {useTheme} from '../../../styles/themeContext';
import type {NewSpotTarget} from '../../../types/post';
import {capitalizeText} from '../../../utils/text';

interface TargetChoiceProps {
  choice: PostTargetChoice;
  error?: string;
  onBrowsePoints(): void;
}

export function TargetChoice({
  choice,
  error,
  onBrowsePoints,
}: TargetChoiceProps) {
  const {point, newSpot, spotArea, areaOwner, mapCenter, isLocating} = choice;
  const {colors} = useTheme();
  const pointOwner = useOwner(point?.ownerId);
  const shareLabel = `Share this spot with ${areaOwner?.displayName}`;

  function describeSpot(source: NewSpotTarget['source'], fallback?: string) {
    if (newSpot?.source !== source) {
      return fallback;
    }
    const {lat, lng} = newSpot.position;
    const coordinates = `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
    return spotArea ? `In ${spotArea.name} · ${coordinates}` : coordinates;
  }

  return (
    <View style={styles.section}>
      <RowGroup title="Where">
        {point && (
          <ChoiceRow
            role="radio"
            isChecked
            icon={POINT_ICONS[point.kind]}
            title={point.name}
            subtitle={[capitalizeText(point.kind), pointOwner?.displayName]
              .filter(Boolean)
              .join(' · ')}
            onPress={() => choice.choosePoint(point.id)}
          />
        )}
        <ChoiceRow
          role="radio"
          isChecked={newSpot?.source === 'location'}
          icon={isLocating ? undefined : 'my-location'}
          leading={
            isLocating && (
              <ActivityIndicator
                color={colors.primary}
                style={styles.spinner}
              />
            )
          }
          title="New spot here"
          subtitle={
            isLocating
              ? 'Finding your location…'
              : describeSpot('location', 'At your current location')
          }
          onPress={choice.chooseCurrentLocation}
        />
        {(mapCenter || newSpot?.source === 'mapCenter') && (
          <ChoiceRow
            role="radio"
            isChecked={newSpot?.source === 'mapCenter'}
            icon="filter-center-focus"
            title="New spot at the map centre"
            subtitle={describeSpot('mapCenter')}
            onPress={choice.chooseMapCenter}
          />
        )}
        <ListRow
          icon="search"
          title={point ? 'Choose another point' : 'Choose a point'}
          onPress={onBrowsePoints}
        />
      </RowGroup>
      {error !== undefined && <FieldError message={error} />}
      {areaOwner && (
        <RowGroup>
          <ListRow
            icon="share"
            title={shareLabel}
            subtitle="It lies on their land. They can view and comment."
            trailing={
              <Toggle
                accessibilityLabel={shareLabel}
                isOn={choice.isSpotShared}
                onChange={choice.setSpotShared}
              />
            }
          />
        </RowGroup>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: {gap: spacing.sm},
  spinner: {width: sizes.icon},
});
