import {DEFAULT_POSITION} from '../../../dev/location/SimulatedLocation';
import {generateWalk, offsetPosition} from '../../../dev/location/walks';
import {createSamplerState, sampleFix} from './sampler';

function buildFix(second, northM, overrides = {}) {
  const position = offsetPosition(DEFAULT_POSITION, northM);
  return {...position, accuracyM: 4, timestamp: second * 1000, ...overrides};
}

function sampleFixes(fixes) {
  let state = createSamplerState(0);
  const samples = fixes.flatMap(fix => {
    const result = sampleFix(state, fix);
    state = result.state;
    return result.sample ?? [];
  });
  return {
    samples,
    seconds: samples.map(sample => sample.timestamp / 1000),
    distanceM: samples.reduce((sum, sample) => sum + sample.stepM, 0),
    segmentCount: samples.filter(sample => sample.isSegmentStart).length,
  };
}

test('samples after 5 m or 5 s, whichever comes first', () => {
  const {seconds} = sampleFixes([
    buildFix(0, 0),
    buildFix(1, 4.9),
    buildFix(2, 5.1),
    buildFix(6, 6),
    buildFix(7, 6),
  ]);

  expect(seconds).toEqual([0, 2, 7]);
});

test('a sample within its accuracy repeats the last position with the new time', () => {
  const {samples} = sampleFixes([
    buildFix(0, 0),
    buildFix(5, 15, {accuracyM: 20}),
  ]);

  expect(samples[1]).toMatchObject({...DEFAULT_POSITION, timestamp: 5000});
});

test('standing still for ten minutes adds no distance', () => {
  const fixes = Array.from({length: 600}, (_, second) =>
    buildFix(second, 4.5 * Math.sin(second * 1.7)),
  );

  expect(sampleFixes(fixes).distanceM).toBe(0);
});

test.each([4, 20])(
  'a 0.5 m/s walk keeps its distance at an accuracy of %d m',
  accuracyM => {
    const fixes = generateWalk({distanceM: 1000, speedMPerSec: 0.5});

    const {distanceM} = sampleFixes(fixes.map(fix => ({...fix, accuracyM})));

    expect(distanceM).toBeGreaterThan(1000 - Math.max(5, accuracyM) - 0.5);
    expect(distanceM).toBeLessThan(1000.01);
  },
);

test.each([
  ['at 0,0', {lat: 0, lng: 0}],
  ['with an accuracy over 50 m', {accuracyM: 50.1}],
  ['with no accuracy', {accuracyM: Infinity}],
  ['with a NaN coordinate', {lat: NaN}],
  ['out of range', {lng: 181}],
])('a fix %s is dropped, even as the first', (_name, overrides) => {
  const fixes = [buildFix(0, 0, overrides), buildFix(1, 0)];

  expect(sampleFixes(fixes).seconds).toEqual([1]);
});

test('a fix that is delivered twice is sampled once', () => {
  const fixes = [buildFix(0, 0), buildFix(1, 10)];

  expect(sampleFixes([...fixes, ...fixes]).seconds).toEqual([0, 1]);
});

test('a spike over 60 m/s is dropped and the segment continues', () => {
  const result = sampleFixes([buildFix(0, 0), buildFix(1, 61), buildFix(2, 6)]);

  expect(result).toMatchObject({seconds: [0, 2], segmentCount: 1});
});

test('a spike that lasts several seconds adds no distance', () => {
  const spike = [1, 2, 3, 4, 5].map(second => buildFix(second, 150));

  const result = sampleFixes([buildFix(0, 0), ...spike, buildFix(6, 0)]);

  expect(result).toMatchObject({distanceM: 0, segmentCount: 1});
});

test('after a wrong first fix, the true walk starts its own segment', () => {
  const walk = generateWalk({distanceM: 600, speedMPerSec: 6, startedAt: 1000});

  const result = sampleFixes([buildFix(0, -3000), ...walk]);

  expect(result.segmentCount).toBe(2);
  expect(result.distanceM).toBeCloseTo(540);
});

test.each([
  [120, 1, 100],
  [121, 2, 0],
])('a gap of %d s gives %d segments and %d m', (gapSec, count, distanceM) => {
  const result = sampleFixes([buildFix(0, 0), buildFix(gapSec, 100)]);

  expect(result.segmentCount).toBe(count);
  expect(result.distanceM).toBeCloseTo(distanceM);
});
