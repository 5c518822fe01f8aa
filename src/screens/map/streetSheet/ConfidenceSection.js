import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { Divider } from '../../../components/Divider';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import { Touchable } from '../../../components/Touchable';
import { getEffectiveConfidence, isTrusted } from '../../../rules/confidence';
import { TOUCH_TARGET } from '../../../theme/layout';
import { CONFIDENCE_BADGES, explainConfidence, formatSources } from '../../../utils/confidenceText';
import { joinDetails } from '../../../utils/formatText';
import { formatDate } from '../../../utils/formatTime';

function SourceWording({ segment }) {
  const [isExpanded, setIsExpanded] = useState(segment.confidence === 'low');
  const title = segment.sources.includes('council_order')
    ? 'The council’s wording'
    : 'OpenStreetMap’s wording';
  return (
    <View>
      <Divider />
      <Touchable
        label={title}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.toggle}
      >
        <AppText colour="secondary" style={styles.title}>
          {title}
        </AppText>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} colour="secondary" />
      </Touchable>
      {isExpanded && <AppText variant="detail">{segment.source_text}</AppText>}
    </View>
  );
}

/** @param {{ segment: import('../../../services/apiTypes').Segment, now: Date }} props */
export function ConfidenceSection({ segment, now }) {
  return (
    <Section title="How sure we are">
      <View>
        <ListRow
          icon={isTrusted(segment, now) ? 'shield-check' : 'shield-alert-outline'}
          title={explainConfidence(segment, now)}
          detail={joinDetails([formatSources(segment), `verified ${formatDate(segment.last_verified)}`])}
        >
          <Badge {...CONFIDENCE_BADGES[getEffectiveConfidence(segment, now)]} />
        </ListRow>
        {Boolean(segment.source_text) && <SourceWording segment={segment} />}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  toggle: { minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
});
