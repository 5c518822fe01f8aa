import Constants from 'expo-constants';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Legend } from '../../components/Legend';
import { ListRow } from '../../components/ListRow';
import { Logo } from '../../components/Logo';
import { ScrollScreen } from '../../components/ScrollScreen';
import { Section } from '../../components/Section';
import { useNotificationPermission } from '../../context/NotificationPermissionContext';
import { usePermits } from '../../context/PermitsContext';
import { useReports } from '../../context/ReportsContext';
import { useSystemLinks } from '../../hooks/useSystemLinks';
import { formatCount, joinDetails } from '../../utils/formatText';
import { ClearDataButton } from './ClearDataButton';

const PERMISSION_TEXTS = {
  granted: 'Allowed',
  denied: 'Off, so we can’t remind you',
  undetermined: 'Not turned on yet',
};

function summarisePermits(permits) {
  const names = joinDetails([
    ...permits.resident_permits.map((permit) => permit.zone_code),
    permits.has_blue_badge && 'Blue Badge',
    permits.has_electric_vehicle && 'Electric vehicle',
  ]);
  return names || 'None added';
}

function summariseReports(reportCount, queuedCount) {
  if (reportCount === 0) {
    return 'None yet';
  }
  return joinDetails([
    formatCount(reportCount, 'report'),
    queuedCount > 0 && `${queuedCount} waiting to send`,
  ]);
}

/** @param {{ navigation: import('@react-navigation/native').NavigationProp<object> }} props */
export function SettingsScreen({ navigation }) {
  const { permits } = usePermits();
  const { reports, queuedCount } = useReports();
  const { permissionStatus, requestPermission } = useNotificationPermission();
  const { openAppSettings } = useSystemLinks();

  return (
    <ScrollScreen title="Settings">
      <Card style={styles.identity}>
        <Logo size={52} />
        <View style={styles.identityText}>
          <AppText variant="wordmark" colour="title">
            Kerblight
          </AppText>
          <AppText variant="detail" colour="secondary">
            No account. No ads. No tracking.
          </AppText>
        </View>
      </Card>
      <Section title="Colour key">
        <Card>
          <Legend />
        </Card>
      </Section>
      <Section title="This phone">
        <Card hasDividers>
          <ListRow
            icon="card-account-details-outline"
            title="My permits"
            detail={summarisePermits(permits)}
            hasChevron
            onPress={() => navigation.navigate('Permits')}
          />
          <ListRow
            icon="bell-outline"
            title="Notifications"
            detail={PERMISSION_TEXTS[permissionStatus]}
            hasChevron
            onPress={permissionStatus === 'undetermined' ? requestPermission : openAppSettings}
          />
          <ListRow
            icon="flag-outline"
            title="My reports"
            detail={summariseReports(reports.length, queuedCount)}
            hasChevron
            onPress={() => navigation.navigate('MyReports')}
          />
        </Card>
      </Section>
      <Section title="About">
        <Card hasDividers>
          <ListRow
            icon="database-outline"
            title="Data sources"
            detail="Councils and OpenStreetMap"
            hasChevron
            onPress={() => navigation.navigate('DataSources')}
          />
          <ListRow
            icon="alert-outline"
            title="Signs come first"
            detail="Read the disclaimer"
            hasChevron
            onPress={() => navigation.navigate('Statement', { topic: 'disclaimer' })}
          />
          <ListRow
            icon="lock-outline"
            title="Privacy"
            detail="What stays on your phone"
            hasChevron
            onPress={() => navigation.navigate('Statement', { topic: 'privacy' })}
          />
        </Card>
      </Section>
      <ClearDataButton />
      <AppText variant="detail" colour="secondary" style={styles.version}>
        {`Kerblight version ${Constants.expoConfig?.version}`}
      </AppText>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  identity: { flexDirection: 'row', alignItems: 'center' },
  identityText: { flex: 1 },
  version: { textAlign: 'center' },
});
