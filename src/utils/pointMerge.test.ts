import {mergePointContent} from './pointMerge';

function createContent(valuesById, name = 'Long Meadow') {
  const fields = Object.entries(valuesById).map(([id, value]) => ({
    id,
    label: id,
    type: id === 'photos' ? 'image' : 'text',
    value,
  }));
  return {name, fields};
}

function mergeValues(base, mine, theirs) {
  return mergePointContent(
    createContent(base),
    createContent(mine),
    createContent(theirs),
  );
}

test('edits to different fields both survive', () => {
  expect(
    mergeValues(
      {crop: 'Wheat', soil: 'Clay'},
      {crop: 'Oats', soil: 'Clay'},
      {crop: 'Wheat', soil: 'Loam'},
    ),
  ).toEqual({
    merged: createContent({crop: 'Oats', soil: 'Loam'}),
    conflicts: [],
  });
});

test('my value wins a field that both changed, and both values are reported', () => {
  expect(mergeValues({crop: 'Wheat'}, {crop: 'Oats'}, {crop: 'Rye'})).toEqual({
    merged: createContent({crop: 'Oats'}),
    conflicts: [{label: 'crop', type: 'text', mine: 'Oats', theirs: 'Rye'}],
  });
});

test('the same change by both is no conflict', () => {
  const {conflicts} = mergeValues(
    {crop: 'Wheat'},
    {crop: 'Rye'},
    {crop: 'Rye'},
  );
  expect(conflicts).toEqual([]);
});

test('a field that they deleted and I did not change stays deleted', () => {
  const {merged} = mergeValues({crop: 'Wheat'}, {crop: 'Wheat'}, {});
  expect(merged.fields).toEqual([]);
});

test('a field that they deleted and I changed comes back as a conflict', () => {
  expect(mergeValues({crop: 'Wheat'}, {crop: 'Oats'}, {})).toEqual({
    merged: createContent({crop: 'Oats'}),
    conflicts: [{label: 'crop', type: 'text', mine: 'Oats', theirs: undefined}],
  });
});

test('my deletion of a field that they changed is a conflict', () => {
  const {conflicts} = mergeValues({crop: 'Wheat'}, {}, {crop: 'Rye'});
  expect(conflicts).toEqual([
    {label: 'crop', type: 'text', mine: undefined, theirs: 'Rye'},
  ]);
});

test('one label added by both becomes one field', () => {
  const {merged} = mergeValues({}, {CROP: 'Oats'}, {crop: 'Rye'});
  expect(merged).toEqual(createContent({crop: 'Oats'}));
});

test('their photo survives my additions and removals', () => {
  const {merged} = mergeValues(
    {photos: ['kept', 'removed']},
    {photos: ['kept', 'mine']},
    {photos: ['kept', 'removed', 'theirs']},
  );
  expect(merged.fields[0].value).toEqual(['kept', 'theirs', 'mine']);
});

test('a media field that both changed is reported with both lists', () => {
  const {conflicts} = mergeValues(
    {photos: ['kept']},
    {photos: ['kept', 'mine']},
    {photos: ['theirs']},
  );
  expect(conflicts).toMatchObject([
    {mine: ['kept', 'mine'], theirs: ['theirs']},
  ]);
});

test('my order applies, followed by their new field', () => {
  const {merged} = mergeValues(
    {first: '1', second: '2'},
    {second: '2', first: '1'},
    {first: '1', second: '2', third: '3'},
  );
  expect(merged.fields.map(field => field.id)).toEqual([
    'second',
    'first',
    'third',
  ]);
});

test('their rename survives when I kept the name', () => {
  const base = createContent({});
  const {merged} = mergePointContent(
    base,
    base,
    createContent({}, 'Top Field'),
  );
  expect(merged.name).toBe('Top Field');
});

function renameFirstField(content, label) {
  return {...content, fields: [{...content.fields[0], label}]};
}

test("one person's label and the other's value both survive", () => {
  const base = createContent({crop: 'Wheat'});
  const renamed = renameFirstField(base, 'Variety');
  const edited = createContent({crop: 'Rye'});
  const expected = {merged: renameFirstField(edited, 'Variety'), conflicts: []};

  expect(mergePointContent(base, renamed, edited)).toEqual(expected);
  expect(mergePointContent(base, edited, renamed)).toEqual(expected);
});

test('two new labels for one field are a conflict', () => {
  const base = createContent({crop: 'Wheat'});

  const {conflicts} = mergePointContent(
    base,
    renameFirstField(base, 'Variety'),
    renameFirstField(base, 'Plant'),
  );

  expect(conflicts).toMatchObject([{mine: 'Variety', theirs: 'Plant'}]);
});
