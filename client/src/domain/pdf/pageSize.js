const LETTER = { width: 612, height: 792 };
const A4 = { width: 595, height: 842 };
const LETTER_REGIONS = ['US', 'CA', 'MX', 'PR', 'PH', 'BZ', 'CL', 'CO', 'CR', 'GT', 'NI', 'PA', 'SV', 'VE'];

/** Returns the paper size in points for `region`, an ISO 3166 code or null. */
export function getPageSize(region) {
  return LETTER_REGIONS.includes(region) ? LETTER : A4;
}
