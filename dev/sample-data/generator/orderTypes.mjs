const DAYTIME_HOURS = 'Mon-Sat 8.30am-6.30pm';

function formatTariff(lowestPrice, highestPrice) {
  return (
    `: Pay by Mobile: Zero emission: &pound;${lowestPrice} - hourly: ` +
    `: All other vehicles: &pound;${highestPrice} - hourly`
  );
}

function createFields(orderType, description, hours, eventClause = '') {
  return {
    order_type: orderType,
    restriction: hours ? `${description} ${hours}${eventClause}` : description,
    times_of_enforcement: hours ?? '(None)',
  };
}

/**
 * Returns ParkMap's fields for every order type in a zone. A type with `lengthMetres` is a line. The others
 * are bays, of `spaceCount` spaces where it is set.
 * @param {{ code: string, hours: string, eventClause?: string }} zone
 * @returns {Record<string, { fields: object, tariff?: string, spaceCount?: number, lengthMetres?: number }>}
 */
export function getOrderTypes({ code, hours, eventClause }) {
  const chargeableFields = createFields('Cashless', '2hr Chargeable no return within 1hr', DAYTIME_HOURS);
  return {
    permit: { fields: createFields('Permit Bay', `Zone ${code} Permit Holders`, hours, eventClause) },
    shared: {
      fields: createFields(
        'Cashless Shared Use',
        `4hr Chargeable or Zone ${code} Permit`,
        hours,
        eventClause,
      ),
      tariff: formatTariff('3.20', '5.90'),
    },
    paid: { fields: chargeableFields, tariff: formatTariff('4.60', '8.40') },
    paidWithoutTariff: { fields: chargeableFields },
    free: {
      fields: createFields(
        'Free Bay',
        'Free parking 1 hour max stay no return within 2 hours',
        DAYTIME_HOURS,
      ),
    },
    disabled: { fields: createFields('Disabled Bay', 'Disabled Badge Holders Only'), spaceCount: 2 },
    personalised: { fields: createFields('Disabled Bay', 'Personalised Disabled Bay DZ014'), spaceCount: 1 },
    ev: {
      fields: createFields(
        'Electric Vehicle',
        'Electric Vehicle Charging Only 3 hour max stay no return within 2 hours',
      ),
      spaceCount: 2,
    },
    permitEv: {
      fields: createFields(
        'Permit Electric Vehicle',
        `Zone ${code} Permit Holders Electric Vehicle Charging point`,
      ),
      spaceCount: 2,
    },
    loading: { fields: createFields('Loading Bay', 'Loading bay', 'Mon-Sat 7am-7pm'), spaceCount: 3 },
    carClub: { fields: createFields('Car Club', 'Car club permit holders only WC07'), spaceCount: 2 },
    motorcycle: { fields: createFields('Motorcycle Bay', 'Solo Motorcycles Only'), spaceCount: 2 },
    doctor: { fields: createFields('Doctor Bay', 'Doctor Permit bay'), spaceCount: 1 },
    // The importer cannot parse this wording, which gives the sample its low-confidence records.
    unparsed: { fields: createFields('Other', 'Restrictions vary, see signs on site'), spaceCount: 4 },
    doubleYellow: { fields: createFields('No Waiting', 'No waiting at any time'), lengthMetres: 7 },
    singleYellow: { fields: createFields('No Waiting', 'No waiting', hours, eventClause), lengthMetres: 16 },
    // These hours do not cover any zone's, which gives an `hours_conflict` rule.
    overnight: { fields: createFields('No Waiting', 'No waiting', '10pm-6am'), lengthMetres: 20 },
    busStop: { fields: createFields('Bus Stop', 'Bus Stop'), lengthMetres: 22 },
    school: {
      fields: createFields('School Keep Clear', 'School Keep Clear', 'Mon-Fri 8am-9.30am and 2.30pm-4.30pm'),
      lengthMetres: 24,
    },
  };
}

function parsePattern(patternText) {
  return patternText.trim().split(/\s+/);
}

/** The repeating sequence of order types along the kerbs of each kind of street. */
export const KERB_PATTERNS = {
  residential: parsePattern(`
    permit permit permit permit disabled permit permit permit permit permit shared permit permit permit
    permit singleYellow permit permit permit permit disabled permit permit permit ev permit permit permit
    permit permit free permit permit permit personalised permit permit permit permit permit permit
    permit permit disabled permit permit permit permit free permit permit permit permit permit permit
  `),
  mixed: parsePattern(`
    permit shared permit disabled permit free permit permitEv permit permit carClub permit shared permit
    unparsed permit free permit doctor permit permit school permit
  `),
  shopping: parsePattern(`
    paid loading free busStop disabled paidWithoutTariff free motorcycle overnight paid free
  `),
};
