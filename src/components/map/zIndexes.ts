/** Stacking order of the overlays. Markers always lie above shapes, and tile layers below. */
export const Z_INDEXES = {
  area: 0,
  selectedArea: 1,
  lineCasing: 2,
  line: 3,
  label: 4,
  spot: 5,
  cluster: 6,
  selectedSpot: 7,
  searchMarker: 8,
  location: 9,
};
