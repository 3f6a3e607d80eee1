import {filterSuggestions, findLabelError, rankFieldKinds} from './pointRules';

const crop = {label: 'Crop', type: 'text'};
const sown = {label: 'Sown', type: 'date'};

test('a label that differs only in case is a duplicate', () => {
  expect(findLabelError(' CROP ', [crop])).toMatch(/already has/);
});

test('a label that differs in an accent is distinct', () => {
  expect(findLabelError('Cröp', [crop])).toBeUndefined();
});

test('label length counts code points', () => {
  expect(findLabelError('🌾'.repeat(40), [])).toBeUndefined();
  expect(findLabelError('🌾'.repeat(41), [])).toMatch(/40 characters/);
});

test('the most used label ranks first', () => {
  const points = [{fields: [crop, sown]}, {fields: [sown]}];
  expect(rankFieldKinds(points)).toEqual([sown, crop]);
});

test('suggestions omit labels that the point has', () => {
  expect(filterSuggestions([crop, sown], [crop], '')).toEqual([sown]);
});
