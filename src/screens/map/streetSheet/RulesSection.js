import * as Clipboard from 'expo-clipboard';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { DividedList } from '../../../components/DividedList';
import { Section } from '../../../components/Section';
import { Touchable } from '../../../components/Touchable';
import { useToast } from '../../../context/ToastContext';
import { isTrusted } from '../../../rules/confidence';
import { getLondonDay } from '../../../rules/londonTime';
import { RADIUS } from '../../../theme/layout';
import { useTheme } from '../../../theme/useTheme';
import { formatTimeLimit, joinDetails } from '../../../utils/formatText';
import {
  describeRuleType,
  formatRuleDates,
  formatRuleHours,
  formatRulePrice,
  formatRuleTerms,
} from '../../../utils/ruleText';
import { groupRulesByTerms, listUnexpiredRules } from './ruleGroups';
import { TermRow } from './TermRow';

function listTerms(rule) {
  const priceName =
    rule.price_per_hour_max_pence > rule.price_per_hour_pence ? 'Per hour, by vehicle' : 'Per hour';
  const terms = [
    {
      icon: 'cash',
      name: priceName,
      value: formatRulePrice(rule) ?? (rule.kind === 'paid' && 'See the sign'),
    },
    { icon: 'timer-sand', name: 'Max stay', value: rule.max_stay_min && formatTimeLimit(rule.max_stay_min) },
    {
      icon: 'undo-variant',
      name: 'No return within',
      value: rule.no_return_min && formatTimeLimit(rule.no_return_min),
    },
  ];
  return terms.filter((term) => term.value);
}

function RuleHeading({ hours, terms, colour }) {
  const { tones } = useTheme();
  return (
    <View accessible style={styles.heading}>
      <View style={[styles.swatch, { backgroundColor: tones[colour].solid }]} />
      <View style={styles.headingText}>
        <AppText variant="bodyStrong">{hours}</AppText>
        <AppText variant="detail" colour="secondary">
          {terms}
        </AppText>
      </View>
    </View>
  );
}

function RuleGroup({ rules, today, isReliable }) {
  const [rule] = rules;
  return (
    <DividedList>
      <RuleHeading
        hours={rules.map(formatRuleHours).join('\n')}
        terms={joinDetails([formatRuleTerms(rule), formatRuleDates(rule, today)])}
        colour={isReliable ? describeRuleType(rule).colour : 'grey'}
      />
      {listTerms(rule).map((term) => (
        <TermRow key={term.name} {...term} />
      ))}
    </DividedList>
  );
}

function PaymentCodeRow({ code }) {
  const showToast = useToast();

  async function copyCode() {
    const isCopied = await Clipboard.setStringAsync(code);
    showToast(isCopied ? `Code ${code} copied` : 'Couldn’t copy the code');
  }

  return (
    <Touchable label={`Copy pay by phone code ${code}`} onPress={copyCode}>
      <TermRow icon="cellphone" name="Pay by phone code" value={code} actionIcon="content-copy" />
    </Touchable>
  );
}

/** @param {{ segment: import('../../../services/apiTypes').Segment, now: Date }} props */
export function RulesSection({ segment, now }) {
  const today = getLondonDay(now).date;
  const knownRules = listUnexpiredRules(segment, today).filter((rule) => rule.kind !== 'unknown');
  const isReliable = isTrusted(segment, now);

  if (knownRules.length === 0) {
    return null;
  }
  return (
    <Section title={isReliable ? 'Rules' : 'Unconfirmed rules'}>
      <Card hasDividers isOutlined>
        {groupRulesByTerms(knownRules).map((group, index) => (
          <RuleGroup key={index} rules={group} today={today} isReliable={isReliable} />
        ))}
        {Boolean(segment.payment_code) && <PaymentCodeRow code={segment.payment_code} />}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', gap: 12, paddingVertical: 10 },
  swatch: { width: 6, marginHorizontal: 7, marginVertical: 2, borderRadius: RADIUS.pill },
  headingText: { flex: 1 },
});
