/** The periods that Trends can show. The key is the stored value of the `trendsRange` flag. */
export const TREND_RANGES = {
  sixWeeks: { label: '6 weeks', periodName: '6\u00A0weeks', dayCount: 42 },
  threeMonths: { label: '3 months', periodName: '3\u00A0months', dayCount: 91 },
  oneYear: { label: '1 year', periodName: 'year', dayCount: 365 },
};
