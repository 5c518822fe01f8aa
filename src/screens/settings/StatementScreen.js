import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconDisc } from '../../components/IconDisc';
import { ScrollScreen } from '../../components/ScrollScreen';
import { STATEMENTS } from './statements';

/**
 * Shows the disclaimer or the privacy statement.
 * @param {object} props
 * @param {{ params: { topic: keyof typeof STATEMENTS } }} props.route
 * @param {import('@react-navigation/native').NavigationProp<object>} props.navigation
 */
export function StatementScreen({ route, navigation }) {
  const { title, paragraphs } = STATEMENTS[route.params.topic];
  return (
    <ScrollScreen title={title} onBack={navigation.goBack}>
      {paragraphs.map(({ icon, heading, text }) => (
        <Card key={heading}>
          <View style={styles.header}>
            <IconDisc name={icon} />
            <AppText role="heading" variant="button" style={styles.heading}>
              {heading}
            </AppText>
          </View>
          <AppText colour="secondary">{text}</AppText>
        </Card>
      ))}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  heading: { flex: 1 },
});
