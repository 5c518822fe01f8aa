/** @typedef {import('../../../services/apiTypes').Rule} Rule */

/**
 * @param {import('../../../services/apiTypes').Segment} segment
 * @param {string} today `YYYY-MM-DD`.
 * @returns {Rule[]} The rules that are in force or still to come.
 */
export function listUnexpiredRules(segment, today) {
  return segment.rules.filter((rule) => (rule.valid_to ?? today) >= today);
}

/**
 * Groups the rules that differ only in their days and hours.
 * @param {Rule[]} rules
 * @returns {Rule[][]}
 */
export function groupRulesByTerms(rules) {
  const groups = new Map();
  for (const rule of rules) {
    const { days, start_time, end_time, ...terms } = rule;
    const key = JSON.stringify(terms);
    groups.set(key, [...(groups.get(key) ?? []), rule]);
  }
  return [...groups.values()];
}
