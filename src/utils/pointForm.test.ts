import {
  convertServerErrors,
  copyFieldInputs,
  createFormValues,
  describeInvalidInputs,
  parseFormValues,
} from './pointForm';

const crop = {id: 'crop', label: 'Crop', type: 'text', value: 'Wheat'};
const moisture = {
  id: 'moisture',
  label: 'Moisture',
  type: 'number',
  value: '1.234',
};
const content = {name: 'Long Meadow', fields: [crop, moisture]};

test.each(['.', ','])(
  'an untouched form with separator %s parses to its source',
  separator => {
    expect(
      parseFormValues(createFormValues(content, separator), separator),
    ).toEqual({
      content,
      errors: {},
    });
  },
);

test('a cleared number becomes null', () => {
  const values = {...createFormValues(content, '.'), inputs: {moisture: ''}};
  expect(parseFormValues(values, '.').content.fields[1].value).toBeNull();
});

test('a server error lands on the field that was sent at its index', () => {
  expect(
    convertServerErrors({'fields.0.value': 'Too long.'}, [moisture]),
  ).toEqual({
    inputs: {moisture: 'Too long.'},
  });
});

test('copied input fills the item with the same label, or adds one', () => {
  const source = createFormValues(content, '.');
  const target = createFormValues(
    {name: 'Top Field', fields: [{...crop, id: 'targetCrop', value: 'Rye'}]},
    '.',
  );
  expect(copyFieldInputs(source.fields, source, target).inputs).toEqual({
    targetCrop: 'Wheat',
    moisture: '1.234',
  });
});

test.each([
  [{inputs: {yield: 'Invalid.'}}, '“Yield”'],
  [{inputs: {yield: 'Invalid.', crop: 'Invalid.'}}, '“Crop” and 1 more'],
  [{name: 'Invalid.'}, 'the name'],
])('the errors %j are described as %s', (errors, expected) => {
  const fields = [
    {id: 'crop', label: 'Crop'},
    {id: 'yield', label: 'Yield'},
  ];

  expect(describeInvalidInputs({fields}, errors)).toBe(expected);
});
