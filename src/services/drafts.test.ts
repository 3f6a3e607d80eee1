import {createFormValues, parseFormValues} from '../utils/pointForm';
import {mergePointContent} from '../utils/pointMerge';
import {redactEditDraft} from './drafts';

const photos = {id: 'photos', label: 'Photos', type: 'image', value: ['saved']};
const point = {id: 'area', version: 3, name: 'Long Meadow', fields: [photos]};

function createRedactedDraft() {
  const attachment = {id: 'new', kind: 'image', path: 'documents/new.jpg'};
  return redactEditDraft({
    base: point,
    values: {
      ...createFormValues(point, '.'),
      inputs: {photos: ['saved', attachment]},
    },
    editedFieldIds: ['photos'],
  });
}

test("a redacted draft cannot be saved as the point's version", () => {
  expect(createRedactedDraft().base.version).not.toBe(point.version);
});

test('a redacted draft keeps the saved photos of a point that is shared again', () => {
  const {base, values} = createRedactedDraft();

  const {content} = parseFormValues(values, '.');
  const {merged} = mergePointContent(base, content, point);

  expect(merged.fields[0].value).toEqual(['saved', 'new']);
});
