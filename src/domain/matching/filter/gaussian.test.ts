import {
  createGaussian,
  mergeGaussians,
  observeValue,
  transformGaussian,
  truncateGaussian,
} from './gaussian';

test('observing a sum moves both variables and correlates them', () => {
  const posterior = observeValue(createGaussian([0, 0], [1, 2], 1), [1, 1], 4, 1);

  expect(posterior).toEqual({
    mean: [1, 2],
    covariance: [0.75, -0.5, -0.5, 1],
    weight: expect.closeTo(0.026995, 6),
  });
});

test('truncating a standard normal at zero gives the half-normal distribution', () => {
  expect(truncateGaussian(createGaussian([0], [1], 1), 0, 0, Infinity)).toEqual({
    mean: [expect.closeTo(0.79788, 5)],
    covariance: [expect.closeTo(0.36338, 5)],
    weight: expect.closeTo(0.5, 5),
  });
});

test('truncating to a range far from the mean gives null', () => {
  expect(truncateGaussian(createGaussian([0], [1], 1), 0, 9, 10)).toBeNull();
});

test('a transformation scales, shifts and adds noise', () => {
  expect(transformGaussian(createGaussian([2], [4], 1), [0.5], [10], [3])).toEqual({
    mean: [11],
    covariance: [4],
    weight: 1,
  });
});

test('a merged distribution includes the spread between the means', () => {
  const merged = mergeGaussians(createGaussian([0], [1], 3), createGaussian([4], [1], 1));

  expect(merged).toEqual({ mean: [1], covariance: [4], weight: 4 });
});
