/** Payment processors put their own name before the merchant's: "PAYPAL *SPOTIFY". */
const PROCESSOR_PREFIX = /^(?:(?:google|paypal|pp|py|sp|sq|tst)\s*\*\s*)+(?=\S)/i;
const WEB_PREFIX = /\b(?:www|help)\./;
/** The first match ends the merchant's name. What follows it varies between charges. */
const NAME_TERMINATORS = [
  /\.(?:com|net|org|io|tv|co|gg|app)\b/,
  /[\s,](?:inc|llc|ltd|corp|corporation|us|usa)\b/,
  /#/,
  // A store number, phone number or order reference: three or more characters with a digit.
  /[\s*](?=[\w-]*\d)[\w-]{3,}/,
];
const STATE_SUFFIX =
  /\s(?:a[klrz]|c[aot]|d[ce]|fl|ga|hi|i[adln]|k[sy]|la|m[adeinost]|n[cdehjmvy]|o[hkr]|pa|ri|s[cd]|t[nx]|ut|v[at]|w[aivy])$/;
const NON_ALPHANUMERIC = /[^\p{L}\p{N}]/gu;

export function removeProcessorPrefix(descriptor: string): string {
  return descriptor.replace(PROCESSOR_PREFIX, '');
}

/** Normalizes a card `descriptor`, so that the variants of one merchant's descriptor are equal. */
export function getMerchantKey(descriptor: string): string {
  const lowercaseDescriptor = descriptor.normalize('NFKD').toLowerCase().trim();
  let name = removeProcessorPrefix(lowercaseDescriptor).replace(WEB_PREFIX, '');
  for (const terminator of NAME_TERMINATORS) {
    const index = name.search(terminator);
    if (index > 0) name = name.slice(0, index).trim();
  }
  return name.replace(STATE_SUFFIX, '').replace(NON_ALPHANUMERIC, '') || lowercaseDescriptor;
}

export function isSameMerchant(firstDescriptor: string, secondDescriptor: string): boolean {
  return getMerchantKey(firstDescriptor) === getMerchantKey(secondDescriptor);
}
