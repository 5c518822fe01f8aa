import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { RequestPlaceholder } from '../../components/RequestPlaceholder';
import { ScrollScreen } from '../../components/ScrollScreen';
import { Section } from '../../components/Section';
import { useBoroughs } from '../../context/BoroughsContext';
import { joinDetails } from '../../utils/formatText';
import { formatDate } from '../../utils/formatTime';

// The place index ships inside the app, so its credits must show without a connection.
const BUNDLED_SOURCES = [
  {
    publisher: 'OpenStreetMap',
    dataset: 'Streets, stations and places',
    licence: 'Open Database License 1.0',
    attribution: '© OpenStreetMap contributors (openstreetmap.org/copyright)',
  },
  {
    publisher: 'Ordnance Survey',
    dataset: 'Postcodes and place names',
    licence: 'Open Government Licence v3.0',
    attribution:
      'Contains OS data © Crown copyright and database right. Contains Royal Mail data © Royal Mail copyright ' +
      'and database right. Contains National Statistics data © Crown copyright and database right.',
  },
];

function getSourceKey({ publisher, dataset }) {
  return `${publisher}:${dataset}`;
}

function listDistinctSources(boroughs) {
  const sources = boroughs.flatMap((borough) => borough.sources);
  return [...new Map(sources.map((source) => [getSourceKey(source), source])).values()];
}

function SourceList({ sources }) {
  return (
    <Card hasDividers>
      {sources.map((source) => (
        <View key={getSourceKey(source)} accessible style={styles.source}>
          <AppText variant="bodyStrong">{source.publisher}</AppText>
          <AppText variant="detail">
            {joinDetails([source.dataset, source.retrieved_on && formatDate(source.retrieved_on)])}
          </AppText>
          <AppText variant="detail" colour="secondary">
            {`${source.attribution}\n${source.licence}`}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

/** @param {{ navigation: import('@react-navigation/native').NavigationProp<object> }} props */
export function DataSourcesScreen({ navigation }) {
  const { boroughs, hasFailed, retry } = useBoroughs();
  return (
    <ScrollScreen title="Data sources" onBack={navigation.goBack}>
      <Section title="Search">
        <SourceList sources={BUNDLED_SOURCES} />
      </Section>
      <Section title="Parking rules">
        {boroughs ? (
          <SourceList sources={listDistinctSources(boroughs)} />
        ) : (
          <RequestPlaceholder subject="the sources" hasFailed={hasFailed} onRetry={retry} isCompact />
        )}
      </Section>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  source: { gap: 2, paddingVertical: 12 },
});
