import {createFormatters} from '../../../utils/formatting';
import {describeChange} from './describeChange';

const formatters = createFormatters({
  locale: 'en-GB',
  decimalSeparator: '.',
  units: 'metric',
});

test('a moved spot has its distance and both positions, latitude first', () => {
  const change = {
    kind: 'geometry_changed',
    oldPosition: [5, 52],
    newPosition: [5, 52.001],
  };

  expect(describeChange(change, formatters)).toEqual({
    title: 'Moved 111 m',
    oldText: '52, 5',
    newText: '52.001, 5',
  });
});

test('a changed boundary has both sizes', () => {
  const change = {
    kind: 'geometry_changed',
    oldAreaM2: 30_000,
    newAreaM2: 34_200,
  };

  expect(describeChange(change, formatters)).toEqual({
    title: 'Boundary changed',
    oldText: '3 ha',
    newText: '3.42 ha',
  });
});

test.each([
  ['1', '1', null, '1 photo replaced'],
  ['3', '3', null, 'One or more of 3 photos replaced'],
  ['1', '2', '1 photo', '2 photos'],
])(
  'a change from %s to %s photos is described',
  (oldValue, newValue, oldText, newText) => {
    const change = {
      kind: 'field_changed',
      fieldType: 'image',
      oldValue,
      newValue,
    };

    expect(describeChange(change, formatters)).toMatchObject({
      oldText,
      newText,
    });
  },
);
