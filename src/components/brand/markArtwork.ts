/**
 * The vector source of every icon: a round-topped roadside stone cut into an R. A road with
 * Norway's yellow centre line runs between its legs to a point. Run `npm run generate:icons`
 * after a change.
 */
export const MARK_ARTWORK = {
  size: 1024,
  cornerRadius: 230,
  backgroundColor: '#1459C7',
  shapes: [
    {
      color: '#FFFFFF',
      path:
        'M262 800V420a236 236 0 1 1 385 183L777 786c12 17 0 42-22 42H652c-12 0-22-7-27-17' +
        'L509 555a12 12 0 0 0-22 0L371 811c-5 10-15 17-27 17H290a28 28 0 0 1-28-28Z' +
        'M498 344a76 76 0 1 0 0 152a76 76 0 1 0 0-152Z',
    },
    {
      color: '#FFC53D',
      path:
        'M481 828q-8 0-7-8l7-76q1-7 8-7h18q7 0 8 7l7 76q1 8-7 8Z' +
        'M490 702q-5 0-4.5-5l5-54q.5-5 5-5h5q4.5 0 5 5l5 54q.5 5-4.5 5Z',
    },
  ],
};
