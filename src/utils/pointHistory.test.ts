import {buildRestoreChanges, findCurrentLabel} from './pointHistory';

const crop = {id: 'crop', label: 'Crop', type: 'text', value: 'Oats'};
const point = {name: 'Long Meadow', fields: [crop]};
const cropChange = {
  kind: 'field_changed',
  label: 'Crop',
  fieldType: 'text',
  oldValue: 'Wheat',
};

test('a changed value is restored into its field', () => {
  expect(buildRestoreChanges(point, cropChange, 'new')).toEqual({
    fields: [{...crop, value: 'Wheat'}],
  });
});

test('a deleted field returns under a new id', () => {
  const change = {...cropChange, kind: 'field_deleted'};
  expect(buildRestoreChanges({...point, fields: []}, change, 'new')).toEqual({
    fields: [{...crop, id: 'new', value: 'Wheat'}],
  });
});

test('an earlier name is restored', () => {
  const change = {kind: 'renamed', oldValue: 'Top Field'};
  expect(buildRestoreChanges(point, change, 'new')).toEqual({
    name: 'Top Field',
  });
});

test('the current value has nothing to restore', () => {
  expect(
    buildRestoreChanges(point, {...cropChange, oldValue: 'Oats'}, 'new'),
  ).toBeNull();
});

test('a media value cannot be restored', () => {
  const change = {...cropChange, fieldType: 'image', oldValue: '2'};
  expect(buildRestoreChanges(point, change, 'new')).toBeNull();
});

test('a value is not restored over an item of another type', () => {
  const change = {...cropChange, fieldType: 'number', oldValue: '2'};
  expect(buildRestoreChanges(point, change, 'new')).toBeNull();
});

test('a change follows its item through later renames', () => {
  const change = {...cropChange, version: 2};
  const history = [
    {kind: 'field_renamed', version: 4, oldValue: 'Plant', label: 'Variety'},
    {kind: 'field_renamed', version: 3, oldValue: 'Crop', label: 'Plant'},
    change,
  ];
  expect(findCurrentLabel(change, history)).toBe('Variety');
});

test('a change does not follow a newer item with the same label', () => {
  const change = {...cropChange, version: 2};
  const history = [
    {kind: 'field_renamed', version: 5, oldValue: 'Crop', label: 'Plant'},
    {kind: 'field_added', version: 4, label: 'Crop'},
    {kind: 'field_deleted', version: 3, label: 'Crop'},
    change,
  ];
  expect(findCurrentLabel(change, history)).toBe('Crop');
});
