import { isConsentRequired, suggestAvatarColor } from './addKidForm';

describe('suggestAvatarColor', () => {
  it("skips the siblings' colors", () => {
    expect(suggestAvatarColor([{ avatarColor: 'pink' }, { avatarColor: 'amber' }])).toBe('teal');
  });
});

describe('isConsentRequired', () => {
  it('is true on the day before the 13th birthday', () => {
    expect(isConsentRequired('1/12/2014', '2027-01-11')).toBe(true);
  });

  it('is false on the 13th birthday', () => {
    expect(isConsentRequired('1/11/2014', '2027-01-11')).toBe(false);
  });

  it('is false for an incomplete date', () => {
    expect(isConsentRequired('1/11/20', '2027-01-11')).toBe(false);
  });
});
