import { getPictureSize } from './bandLayout';

test('a picture of up to 4096 pixels keeps its size', () => {
  expect(getPictureSize({ width: 3072, height: 4096 })).toEqual({ width: 3072, height: 4096 });
});

test('a 50-megapixel picture is scaled down', () => {
  expect(getPictureSize({ width: 8160, height: 6120 })).toEqual({ width: 4096, height: 3072 });
});
