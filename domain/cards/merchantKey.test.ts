import { isSameMerchant } from './merchantKey';

test.each([
  ['Spotify', 'SPOTIFY P1A2B3C4D5'],
  ['Spotify', 'Spotify USA New York NY'],
  ['Spotify', 'PAYPAL *SPOTIFY 402-935-7733'],
  ['Netflix, Inc.', 'www.NETFLIX.COM Los Gatos CA'],
  ['YouTube Premium', 'GOOGLE *YouTubePremium'],
  ['Amazon Prime*2K4LM0XY1', 'Amazon Prime*RT5Q88Z'],
  ['APPLE.COM/BILL 866-712-7753 CA', 'Apple.com/bill'],
  ["McDonald's #1234", 'MCDONALDS F5678'],
  ['7-Eleven 22310', '7 ELEVEN'],
  ['Café Olé', 'SQ *CAFE OLE NY'],
  ['ローソン #12', 'ローソン'],
])('%s and %s are one merchant', (firstDescriptor, secondDescriptor) => {
  expect(isSameMerchant(firstDescriptor, secondDescriptor)).toBe(true);
});

test.each([
  ['SQ *JOES ICE CREAM', 'SQ *JOES BIKES'],
  ['PAYPAL *SPOTIFY', 'PAYPAL *ROBLOX'],
  ['GOOGLE *YouTubePremium', 'GOOGLE *Minecraft'],
  ['UBER *EATS', 'UBER *TRIP'],
  ['Apple', "Applebee's"],
  ['Studio 54', 'Studio 7'],
  ['ローソン', 'セブン'],
  ['***', '###'],
])('%s and %s are different merchants', (firstDescriptor, secondDescriptor) => {
  expect(isSameMerchant(firstDescriptor, secondDescriptor)).toBe(false);
});
