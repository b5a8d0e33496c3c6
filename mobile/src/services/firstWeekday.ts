// Unicode CLDR's week data. Neither Hermes nor react-native-localize offers it.
const SUNDAY_REGIONS = `
  AG AS BD BR BS BT BW BZ CA CO DM DO ET GT GU HK HN ID IL IN IS JM JP KE KH
  KR LA MH MM MO MT MX MZ NI NP PA PE PH PK PR PT PY SA SG SV TH TT TW UM US
  VE VI WS YE ZA ZW`
  .trim()
  .split(/\s+/);
const SATURDAY_REGIONS = 'AF BH DJ DZ EG IQ IR JO KW LY OM QA SD SY'.split(' ');
const FRIDAY_REGIONS = ['MV'];

/** The day a week starts on in an ISO 3166 region. 0 is Sunday. */
export function firstWeekday(region: string) {
  if (SUNDAY_REGIONS.includes(region)) return 0;
  if (SATURDAY_REGIONS.includes(region)) return 6;
  if (FRIDAY_REGIONS.includes(region)) return 5;
  return 1;
}
