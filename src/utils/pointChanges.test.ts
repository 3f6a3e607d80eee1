import {diffPointContent} from './pointChanges';

const crop = {id: 'crop', label: 'Crop', type: 'text', value: 'Wheat'};
const moisture = {
  id: 'moisture',
  label: 'Moisture',
  type: 'number',
  value: '9',
};
const base = {name: 'Long Meadow', fields: [crop, moisture]};

test('equal content has no changes', () => {
  expect(diffPointContent(base, {...base})).toBeNull();
});

test('only the changed field is sent', () => {
  const edited = {...moisture, value: '12.5'};
  expect(diffPointContent(base, {...base, fields: [crop, edited]})).toEqual({
    fields: [edited],
  });
});

test('an appended empty field is sent without an order', () => {
  const added = {id: 'sown', label: 'Sown', type: 'date', value: null};
  expect(
    diffPointContent(base, {...base, fields: [crop, moisture, added]}),
  ).toEqual({fields: [added]});
});

test('a removed field is sent as its id', () => {
  expect(diffPointContent(base, {...base, fields: [moisture]})).toEqual({
    deletedFieldIds: ['crop'],
  });
});

test('a new order is sent without values', () => {
  expect(diffPointContent(base, {...base, fields: [moisture, crop]})).toEqual({
    fieldOrder: ['moisture', 'crop'],
  });
});
