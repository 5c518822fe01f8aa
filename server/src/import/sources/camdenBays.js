import { splitEventClause } from '../parsers/eventDays.js';
import { parseHours } from '../parsers/hours.js';
import { normalisePermitCodes } from '../parsers/permitCodes.js';
import { parseRestriction } from '../parsers/restriction.js';
import { joinTexts, readCount, readDate, readRequiredText, readText } from './fields.js';
import { interpretKerbRecord } from './kerbRecord.js';

/** The columns without which a bay's rules or age would be wrong. */
export const CAMDEN_BAY_FIELDS = [
  'unique_identifier',
  'restriction_type',
  'times_of_operation',
  'maximum_stay',
  'tariff',
  'valid_parking_permits',
  'controlled_parking_zone',
  'road_name',
  'last_uploaded',
];

function parseColumns({ typeText, hoursText, stayText, permitText }) {
  const type = parseRestriction(typeText ?? '');
  const hours = parseHours(splitEventClause(hoursText ?? '').regularText);
  const stay = parseRestriction(stayText ?? '');
  if (!type || !hours || !stay || type.hours || stay.hours) {
    return null;
  }
  return {
    uses: [...type.uses, ...stay.uses],
    hours,
    max_stay_min: stay.max_stay_min ?? type.max_stay_min,
    no_return_min: stay.no_return_min ?? type.no_return_min,
    permit_zone: type.uses.includes('permit') ? normalisePermitCodes(permitText) : null,
  };
}

/**
 * Maps a row of Camden's parking bays, from the API or the portal's export.
 * @param {import('./fields.js').Properties} properties
 * @returns {import('./kerbRecord.js').KerbRecord}
 * @throws {import('../../OperatorError.js').OperatorError} If the id is empty or the date is unreadable.
 */
export function mapCamdenBay(properties) {
  const typeText = readText(properties, 'restriction_type');
  const hoursText = readText(properties, 'times_of_operation');
  // The portal's export writes "loading 40 minutes" where the API has "40 minutes", on any type of bay.
  const stayText = readText(properties, 'maximum_stay')?.replace(/^loading /i, '');
  const permitText = readText(properties, 'valid_parking_permits');
  return {
    source_id: readRequiredText(properties, 'unique_identifier'),
    street_name: readText(properties, 'road_name'),
    zone_code: normalisePermitCodes(readText(properties, 'controlled_parking_zone')),
    space_count: readCount(properties, 'parking_spaces'),
    last_verified: readDate(properties, 'last_uploaded'),
    ...interpretKerbRecord({
      restriction: parseColumns({ typeText, hoursText, stayText, permitText }),
      tariffText: readText(properties, 'tariff'),
      paymentCode: readText(properties, 'cashless_identifier'),
      sourceText: joinTexts([typeText, hoursText, stayText && `maximum stay ${stayText}`]),
    }),
  };
}
