import { Callout } from '../../components/Callout';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { ScrollScreen } from '../../components/ScrollScreen';
import { Section } from '../../components/Section';
import { SwitchRow } from '../../components/SwitchRow';
import { usePermits } from '../../context/PermitsContext';
import { playSuccessHaptic } from '../../services/haptics';
import { formatBoroughName } from '../../utils/formatText';
import { AddPermitRow } from './AddPermitRow';

function formatPermitName(permit) {
  return `${formatBoroughName(permit.borough_id)} ${permit.zone_code}`;
}

function listOtherPermits(permits, permit) {
  return permits.resident_permits.filter((other) => formatPermitName(other) !== formatPermitName(permit));
}

/** @param {{ navigation: import('@react-navigation/native').NavigationProp<object> }} props */
export function PermitsScreen({ navigation }) {
  const { permits, changePermits } = usePermits();

  function addPermit(permit) {
    playSuccessHaptic();
    changePermits((current) => ({ resident_permits: [...listOtherPermits(current, permit), permit] }));
  }

  return (
    <ScrollScreen title="My permits" onBack={navigation.goBack}>
      <Callout
        tone="green"
        icon="check-circle-outline"
        message="Bays you may use turn green on the map. Your permits stay on this phone."
      />
      <Section title="Resident permits">
        <Card hasDividers>
          {permits.resident_permits.map((permit) => (
            <ListRow
              key={formatPermitName(permit)}
              icon="card-account-details-outline"
              title={`Zone ${permit.zone_code}`}
              detail={formatBoroughName(permit.borough_id)}
            >
              <IconButton
                icon="trash-can-outline"
                size={22}
                colour="destructive"
                label={`Remove ${formatPermitName(permit)} permit`}
                onPress={() =>
                  changePermits((current) => ({ resident_permits: listOtherPermits(current, permit) }))
                }
              />
            </ListRow>
          ))}
          <AddPermitRow onAdd={addPermit} />
        </Card>
      </Section>
      <Section title="You and your car">
        <Card hasDividers>
          <SwitchRow
            icon="wheelchair-accessibility"
            title="Blue Badge"
            detail="Blue Badge bays only, not yellow lines or bays kept for one person"
            value={permits.has_blue_badge}
            onChange={(hasBlueBadge) => changePermits(() => ({ has_blue_badge: hasBlueBadge }))}
          />
          <SwitchRow
            icon="ev-station"
            title="Electric vehicle"
            detail="EV bays while you charge. Some need a resident permit too"
            value={permits.has_electric_vehicle}
            onChange={(hasElectricVehicle) =>
              changePermits(() => ({ has_electric_vehicle: hasElectricVehicle }))
            }
          />
        </Card>
      </Section>
    </ScrollScreen>
  );
}
