const keysByRuleSet = new WeakMap();

/**
 * @param {import('../services/apiTypes').Rule[]} rules
 * @returns {string} Equal for rule sets that differ only in their `id` and `segment_id`.
 */
export function getRuleSetKey(rules) {
  let key = keysByRuleSet.get(rules);
  if (key === undefined) {
    key = JSON.stringify(rules.map((rule) => ({ ...rule, id: undefined, segment_id: undefined })));
    keysByRuleSet.set(rules, key);
  }
  return key;
}
