// A minute-by-minute model of the rules that shares no code with src/ and takes London time from Intl.

const MINUTE_MS = 60_000;
const DAY_MS = 86_400_000;
const WEEKDAY_NAMES = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];

// In order of precedence.
const STATUSES_BY_KIND = Object.entries({
  double_yellow: 'restricted',
  no_stopping: 'restricted',
  reserved: 'restricted',
  loading: 'restricted',
  disabled: 'disabled',
  ev: 'ev',
  permit: 'permit',
  single_yellow: 'restricted',
  paid: 'paid',
  exempt: 'free',
  unknown: 'unknown',
  free: 'free',
});

const londonFormat = new Intl.DateTimeFormat('en-GB', {
  timeZone: 'Europe/London',
  hourCycle: 'h23',
  weekday: 'short',
  year: 'numeric',
  month: '2-digit',
  day: '2-digit',
  hour: '2-digit',
  minute: '2-digit',
});

const wallClocks = new Map();

function readWallClock(timeMs) {
  if (!wallClocks.has(timeMs)) {
    const parts = Object.fromEntries(
      londonFormat.formatToParts(timeMs).map(({ type, value }) => [type, value]),
    );
    const date = `${parts.year}-${parts.month}-${parts.day}`;
    const weekday = WEEKDAY_NAMES.indexOf(parts.weekday) + 1;
    wallClocks.set(timeMs, {
      date,
      weekday,
      time: `${parts.hour}:${parts.minute}`,
      previousDate: new Date(Date.parse(date) - DAY_MS).toISOString().slice(0, 10),
      previousWeekday: weekday - 1 || 7,
    });
  }
  return wallClocks.get(timeMs);
}

function isValid(rule, date) {
  return (!rule.valid_from || date >= rule.valid_from) && (!rule.valid_to || date <= rule.valid_to);
}

function isActive(rule, { date, weekday, time, previousDate, previousWeekday }) {
  const isOvernight = rule.end_time <= rule.start_time;
  if (isOvernight && time < rule.end_time) {
    return rule.days.includes(previousWeekday) && (isValid(rule, previousDate) || isValid(rule, date));
  }
  const isWithinHours = time >= rule.start_time && (isOvernight || time < rule.end_time);
  return isWithinHours && rule.days.includes(weekday) && isValid(rule, date);
}

function isExempt(segment, rule, permits) {
  if (!permits || segment.segment_type !== 'bay') {
    return false;
  }
  const hasPermit = permits.resident_permits.some(
    (permit) => permit.borough_id === segment.borough_id && permit.zone_code === rule.permit_zone,
  );
  const exemptionsByKind = {
    disabled: permits.has_blue_badge,
    ev: permits.has_electric_vehicle && (rule.permit_zone === null || hasPermit),
    permit: hasPermit,
    paid: hasPermit,
  };
  return exemptionsByKind[rule.kind] ?? false;
}

function evaluateMinute(segment, timeMs, permits) {
  const wallClock = readWallClock(timeMs);
  const rules = ['high', 'medium'].includes(segment.confidence) ? segment.rules : [];
  const activeRules = rules.filter((rule) => isActive(rule, wallClock));

  const kinds = activeRules.map((rule) => (isExempt(segment, rule, permits) ? 'exempt' : rule.kind));
  kinds.push(rules.some((rule) => isValid(rule, wallClock.date)) ? 'free' : 'unknown');
  const [, status] = STATUSES_BY_KIND.find((entry) => kinds.includes(entry[0]));

  const limits = activeRules
    .filter((rule) => rule.max_stay_min && !(rule.kind === 'paid' && isExempt(segment, rule, permits)))
    .map((rule) => rule.max_stay_min);
  return { timeMs, status, limits };
}

/** Returns `{ timeMs, status, limits }` for each of `minuteCount` minutes from `startAt`. */
export function listReferenceMinutes(segment, startAt, minuteCount, permits) {
  const startMs = startAt.getTime();
  return Array.from({ length: minuteCount }, (_, index) =>
    evaluateMinute(segment, startMs + index * MINUTE_MS, permits),
  );
}

/** Returns the minutes of the next 7 days, up to and including the first that has another status. */
export function listMinutesUntilChange(segment, startAt, permits) {
  const startMs = startAt.getTime();
  const minutes = [];
  for (let timeMs = startMs; timeMs <= startMs + 7 * DAY_MS; timeMs += MINUTE_MS) {
    minutes.push(evaluateMinute(segment, timeMs, permits));
    if (minutes.at(-1).status !== minutes[0].status) {
      break;
    }
  }
  return minutes;
}

/** Returns the first minute that a car cannot stay because of a maximum stay. */
export function findFirstOverstayMinute(minutes) {
  let limitedMinuteCount = 0;
  return minutes.find(({ limits }) => {
    limitedMinuteCount = limits.length > 0 ? limitedMinuteCount + 1 : 0;
    return limits.some((limit) => limitedMinuteCount > limit);
  });
}
