import { DAILY_REPORT_LIMIT } from '../../services/reportQueue';

/** @type {Record<import('../../services/apiTypes').Report['issue_type'], { label: string, icon: string }>} */
export const ISSUE_TYPES = {
  wrong_hours: { label: 'Wrong hours', icon: 'clock-outline' },
  wrong_price: { label: 'Wrong price', icon: 'cash' },
  wrong_bay_type: { label: 'Wrong bay type', icon: 'swap-horizontal' },
  rule_missing: { label: 'Rule missing', icon: 'plus-circle-outline' },
  rule_removed: { label: 'Rule removed', icon: 'minus-circle-outline' },
  other: { label: 'Other', icon: 'dots-horizontal' },
};

export const FAILURE_MESSAGES = {
  daily_limit: `You’ve reached the limit of ${DAILY_REPORT_LIMIT} reports a day for this spot. You can send another tomorrow.`,
  rejected: 'We couldn’t accept this report. Updating Kerblight may help.',
};
