import { DURATION, parseDuration } from './duration.js';
import { DAY_NAME } from './hoursTokens.js';
import { memoiseParser } from './memoise.js';
import { defineToken, scanTokens } from './scanner.js';
import { MINUTES_PER_HOUR } from './week.js';

/** @typedef {{ price_per_hour_pence: number, price_per_hour_max_pence: number }} Price */

const PENCE_PER_POUND = 100;

const DECIMAL = String.raw`\d{1,3}(?:\.\d{1,2})?(?!\d)`;
const AMOUNT = String.raw`(?:£ ?${DECIMAL}|${DECIMAL} ?gbp|\d{1,3}p)`;
const AMOUNT_RANGE = `${AMOUNT}(?: ?(?:-|–|to) ?${AMOUNT})?`;
const PER = ' ?(?:per|an|for|every|/) ?';
const PERIOD = `(?:(?: -)? hourly| ?p/?h|${PER}(?:(?<period>${DURATION})|hour|hr|h))`;
const SURCHARGES = String.raw` \(AQ surcharge:(?<surcharges>(?: /| (?:petrol|diesel): ${AMOUNT})+)\)`;
// Camden's emissions bands are hourly without saying so.
const EMISSIONS_BAND = String.raw`(?:ev|\d): (?<amount>${AMOUNT})(?:${SURCHARGES})?(?= /|$)`;
// A label names a vehicle class or payment method. These words make it a condition or an addition.
const CONDITIONAL_LABEL = new RegExp(
  String.raw`\b(?:${DAY_NAME}|weekends?|evenings?|overnight|surcharge|extra|additional|max\w*)\b|\d ?[ap]m`,
  'i',
);

function listAmountsInPence(text) {
  return (text.match(new RegExp(AMOUNT, 'gi')) ?? []).map((amount) => {
    const value = Number.parseFloat(amount.replace('£', ''));
    return /\dp$/i.test(amount) ? value : Math.round(value * PENCE_PER_POUND);
  });
}

function createBandToken({ groups }) {
  const [basePrice] = listAmountsInPence(groups.amount);
  const surcharges = listAmountsInPence(groups.surcharges ?? '');
  return { type: 'rate', prices: [basePrice, ...surcharges.map((surcharge) => basePrice + surcharge)] };
}

function createRateToken({ groups }) {
  const periodMinutes = groups.period ? parseDuration(groups.period) : MINUTES_PER_HOUR;
  // The price of a longer period is a minimum charge, which an hourly price would understate.
  if (periodMinutes === null || periodMinutes > MINUTES_PER_HOUR) {
    return { type: 'unknown' };
  }
  const toHourlyPrice = (pence) => Math.round((pence * MINUTES_PER_HOUR) / periodMinutes);
  return { type: 'rate', prices: listAmountsInPence(groups.amounts).map(toHourlyPrice) };
}

const DEFINITIONS = [
  defineToken(/[ :;,./]/, { type: 'separator' }),
  defineToken(EMISSIONS_BAND, createBandToken),
  defineToken(`(?<amounts>${AMOUNT_RANGE})${PERIOD}`, createRateToken),
  defineToken(/[a-z][a-z\d ()+&-]{0,60}:/, ([label]) => ({
    type: CONDITIONAL_LABEL.test(label) ? 'unknown' : 'label',
  })),
];

/**
 * Parses a tariff to its lowest and highest hourly price. Returns null unless the whole of `text` is read.
 * @param {string} text
 * @returns {Price | null}
 */
export const parseTariff = memoiseParser((text) => {
  const tokens = scanTokens(text, DEFINITIONS);
  const prices = tokens.flatMap((token) => token.prices ?? []);
  if (prices.length === 0 || tokens.some((token) => token.type === 'unknown')) {
    return null;
  }
  return { price_per_hour_pence: Math.min(...prices), price_per_hour_max_pence: Math.max(...prices) };
});
