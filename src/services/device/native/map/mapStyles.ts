import type {MapStyleElement} from 'react-native-maps';

interface BasePalette {
  land: string;
  water: string;
  road: string;
  text: string;
}

/** A muted Google style without points of interest, whose icons would compete with spots. */
function createMapStyle({
  land,
  water,
  road,
  text,
}: BasePalette): MapStyleElement[] {
  return [
    {elementType: 'geometry', stylers: [{color: land}]},
    {elementType: 'labels.text.fill', stylers: [{color: text}]},
    {elementType: 'labels.text.stroke', stylers: [{color: land}]},
    {featureType: 'poi', elementType: 'labels', stylers: [{visibility: 'off'}]},
    {featureType: 'transit', stylers: [{visibility: 'off'}]},
    {featureType: 'road', elementType: 'geometry', stylers: [{color: road}]},
    {featureType: 'water', elementType: 'geometry', stylers: [{color: water}]},
    {
      featureType: 'landscape.man_made',
      elementType: 'geometry.stroke',
      stylers: [{color: text}],
    },
    {
      featureType: 'administrative',
      elementType: 'geometry.stroke',
      stylers: [{color: text}],
    },
  ];
}

export const LIGHT_MAP_STYLE = createMapStyle({
  land: '#E9ECDD',
  water: '#B5D2DC',
  road: '#FFFFFF',
  text: '#6F645B',
});

export const DARK_MAP_STYLE = createMapStyle({
  land: '#22261F',
  water: '#1D3640',
  road: '#44453C',
  text: '#B8ADA3',
});
