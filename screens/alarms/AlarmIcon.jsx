import { IconTile } from '../../components/display/IconTile';

const ALARM_ICONS = {
  offline: 'cloud-off-outline',
  mains_fail: 'transmission-tower-off',
  low_dc_voltage: 'flash-alert-outline',
  low_fuel: 'gas-station-outline',
  fuel_loss: 'water-alert-outline',
  generator_fault: 'engine-off-outline',
  generator_not_in_auto: 'hand-back-right-outline',
  low_soh: 'battery-heart-variant',
  high_temp: 'thermometer-alert',
  door_open: 'door-open',
};

/** The icon of an alarm's type, in its severity's colour until it clears. */
export function AlarmIcon({ alarm }) {
  return (
    <IconTile icon={ALARM_ICONS[alarm.type]} color={alarm.isOpen ? alarm.severity : 'offline'} />
  );
}
