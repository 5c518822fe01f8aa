import { DURATION, parseDuration } from './duration.js';
import { DAY_NAME } from './hoursTokens.js';
import { defineToken, scanTokens } from './scanner.js';

const POSSESSIVE = "(?:['’]s|s['’]?)?";
const PERMIT = `permits?(?:[ -]?holder${POSSESSIVE})?`;
const BADGE = `badge(?:[ -]?holder${POSSESSIVE})?`;
const RESIDENT = `resident${POSSESSIVE}(?: (?:and|or|&) business)?`;

// The first match wins, so a phrase precedes any shorter phrase that it starts with.
const GENERAL_USES = [
  ['school', /school keep clear|school entrance|keep clear school/],
  ['bus_stop', /bus (?:stop|stand)(?: clearway)?/],
  ['no_stopping', /no stopping|(?:urban )?clearway|red route|(?:single|double) red/],
  ['double_yellow', /double yellows?/],
  ['no_waiting', /no waiting|no parking|single yellows?|waiting (?:restrictions?|prohibited)/],
  ['no_loading', /no loading(?:(?: or | and |\/)unloading)?|loading (?:restrictions?|prohibited|ban)/],
  ['paid', /pay (?:and|&) display|p ?& ?d|pay[ -]by[ -](?:phone|mobile)|pay at machine|pay to park/],
  ['paid', /paid(?:[ -]for)?|pay(?:ment)?|chargeable|cashless|meter(?:s|ed)?/],
  ['shared', /shared(?:[ -]use)?|dual[ -]use/],
  ['limited', /limited (?:waiting|stay)|time[ -]limited|free short[ -]stay/],
  ['unrestricted', /unrestricted (?:parking|bay)/],
  ['free', /free/],
];

// Classes of user. Each can follow "except", and be followed by a bay number.
const CLASS_USES = [
  ['dedicated_disabled', /(?:personalised|personal|dedicated|designated|numbered) disabled/],
  ['dedicated_disabled', /disabled \((?:dedicated|personalised|green permit)\)/],
  ['disabled', `disabled(?: person${POSSESSIVE})?(?: ${BADGE})?|blue ${BADGE}`],
  ['ev', /(?:electric (?:vehicle|car)s?|evs?)(?: (?:re)?charg(?:ing|e))?(?: ?points?)?/],
  ['loading', /(?:goods vehicles? )?loading(?:(?: and | & |\/)unloading)?/],
  ['car_club', /car[ -]clubs?/],
  ['motorcycle', /(?:solo )?motor[ -]?(?:cycle|bike)s?/],
  ['taxi', /(?:taxis?|cab|hackney carriages?)(?: rank| stand)?/],
  ['bus', /bus(?:es)?/],
  ['coach', /coach(?:es)?/],
  ['cycle', /(?:hackney |dockless |pedal )?(?:e-?)?(?:bicycle|cycle|bike)s?(?: hire| stands?| hangars?)?/],
  ['scooter', /(?:e-?)?scooters?(?: hire)?/],
  ['doctor', `doctor${POSSESSIVE}`],
  ['ambulance', /ambulances?/],
  ['police', /police/],
  ['diplomatic', /diplomat(?:ic|s)?/],
  ['trader', `(?:market |street )?trader${POSSESSIVE}`],
  ['business', /business/],
  ['drop_off', /drop[ -]off|set(?:ting)? down/],
];
const BAY_NUMBER = String.raw`[a-z]{1,3}\d{1,4}\b`;

// A code has a digit, a prefix or at most three letters, and is not a word, a time or a duration.
const NON_CODE_WORD = 'at|all|any|and|or|on|to|no|not|non|off|exc?|in|for|use|bay|max|pay|evs?|car|bus|cab';
const NON_CODE = String.raw`(?:${DAY_NAME}|${NON_CODE_WORD}|${DURATION}|\d+ ?(?:[ap]m|to|noon|days))\b|\d+ ?[-–:./]`;
const CODE_SHAPE = String.raw`(?:[a-z]{2}[-_])?(?:[a-z]{1,3}\d{0,2}|[a-z]?\d{1,2}[a-z]?)\b`;
const CODE = `(?!${NON_CODE})${CODE_SHAPE}`;
const CODE_LIST = `(?<codes>${CODE}(?:(?: ?[,/&] ?| and | or )${CODE})*)`;

const MAX_STAY = String.raw`max(?:imum|\.)?(?: stay)?`;
// The lookbehind keeps the end of "18.30 hrs" from being a duration.
const STAY = String.raw`(?<!\d[:.])(?<duration>${DURATION})`;

function defineDuration(pattern, type) {
  return defineToken(pattern, ({ groups }) => {
    const minutes = parseDuration(groups.duration);
    return minutes === null ? { type: 'unknown' } : { type, minutes };
  });
}

function defineUserClass(pattern, use) {
  const { source } = new RegExp(pattern);
  const phrase = `(?<exception>except (?:for )?)?(?:${source})(?: vehicles?)?`;
  return defineToken(`${phrase}(?<bayNumber>(?: bay| only)* ${BAY_NUMBER})?`, ({ groups }) => {
    // A numbered disabled bay belongs to one badge holder.
    const isDedicated = use === 'disabled' && groups.bayNumber !== undefined;
    return {
      type: 'use',
      use: isDedicated ? 'dedicated_disabled' : use,
      isException: Boolean(groups.exception),
    };
  });
}

// Without the word "zone", only upper case tells a code from a short word.
function createPermitToken({ groups: { codes } }) {
  return codes === codes?.toUpperCase() ? { type: 'use', use: 'permit', codes } : { type: 'unknown' };
}

const DEFINITIONS = [
  defineToken(' ', { type: 'unknown' }),
  defineDuration(`no return(?: within| for| in)?:? ${STAY}`, 'noReturn'),
  defineDuration(`(?:${MAX_STAY}(?: of)?|limited to|(?:for )?up to):? ${STAY}`, 'maxStay'),
  defineDuration(`${STAY} (?:${MAX_STAY}|limit)(?!(?: stay)?:? ${DURATION})`, 'maxStay'),
  // "24 hours" alone means all day.
  defineDuration(`(?!24 ?h)${STAY}`, 'maxStay'),
  defineToken(/no (?:time limit|max(?:imum)? stay)/, { type: 'maxStay', minutes: null }),
  ...GENERAL_USES.map(([use, pattern]) => defineToken(pattern, { type: 'use', use })),
  ...CLASS_USES.map(([use, pattern]) => defineUserClass(pattern, use)),
  defineToken(`(?:zones?|cpz):? ${CODE_LIST}`, ({ groups }) => ({ type: 'zone', codes: groups.codes })),
  defineToken(
    String.raw`(?:(?:${RESIDENT} )?${PERMIT}|${RESIDENT})(?: only)?(?: \(?(?!cpz)${CODE_LIST}\)?)?`,
    createPermitToken,
  ),
  defineToken(/bays?|parking|places?|spaces?|lines?|markings?|only|\(off-street\)(?: protected)?/, {
    type: 'filler',
  }),
];

/**
 * Splits a restriction text into uses, zone codes and stay limits. The hours remain as `unknown` tokens.
 * @param {string} text
 * @returns {ReturnType<typeof scanTokens>}
 */
export function tokenizeRestriction(text) {
  return scanTokens(text, DEFINITIONS);
}
