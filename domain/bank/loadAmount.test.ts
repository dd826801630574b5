import { suggestLoadCents } from './loadAmount';

describe('suggestLoadCents', () => {
  it('suggests $50 for a first load', () => {
    expect(suggestLoadCents(null)).toBe(5000);
  });

  it('repeats the last load', () => {
    expect(suggestLoadCents(7525)).toBe(7525);
  });

  it.each([
    [1, 500],
    [1234, 1234],
    [250_000, 200_000],
  ])('clamps a required amount of %i cents to %i', (requiredCents, expectedCents) => {
    expect(suggestLoadCents(7525, requiredCents)).toBe(expectedCents);
  });
});
