/** Formats hours as `12345 08:30-18:30, 6 08:30-13:30`, with ISO weekdays. */
export function formatHours(hours) {
  return hours
    .map(({ days, start_time, end_time }) => `${days.join('')} ${start_time}-${end_time}`)
    .join(', ')
    .replace('1234567 00:00-24:00', 'all week');
}

function formatRule(rule) {
  const parts = [
    [rule.kind, rule.subtype].filter(Boolean).join('/'),
    rule.kind !== 'unknown' && formatHours([rule]),
    rule.permit_zone && `permit=${rule.permit_zone}`,
    rule.price_per_hour_pence !== null &&
      `price=${rule.price_per_hour_pence}-${rule.price_per_hour_max_pence}`,
    rule.max_stay_min !== null && `stay=${rule.max_stay_min}`,
    rule.no_return_min !== null && `return=${rule.no_return_min}`,
  ];
  return parts.filter(Boolean).join(' ');
}

/** Formats rules on one line, with every non-null property except the dates. */
export function formatRules(rules) {
  return rules.map(formatRule).join(' + ');
}
