import { ASSET_TYPES } from '@mastwatch/functions/domain/assetTypes';
import { ACTIONS } from '@mastwatch/functions/domain/commands/actions';
import { ROLE_LABELS } from '@mastwatch/functions/domain/permissions';
import { POINTS } from '@mastwatch/functions/domain/points';
import { UNGROUPED_NAME } from '@mastwatch/functions/domain/schemas/group';
import { formatExactNumber } from '@mastwatch/functions/domain/text';
import { mapValues } from 'es-toolkit';
import { describeWarning } from '../commands/warningMessages';
import { formatLinearConversion, formatQuantity } from '../formatNumbers';
import { formatDate } from '../formatTimes';
import { joinDetails } from '../text';
import { describeGroups } from './access';
import { THRESHOLD_FIELDS } from './thresholdFields';
import { formatTimeZone } from './timeZones';

const EMPTY_TEXT = 'None';

/** An entry does not record the asset's type, on which the labels of these points depend. */
const NEUTRAL_POINT_LABELS = { energy_kwh: 'Energy', power_kw: 'Power' };

const REFUSAL_LABELS = {
  permission_denied: 'Outside their role or groups',
  action_not_enabled: 'Not allowed for this asset',
  request_expired: 'The request arrived too late',
  site_offline: 'The site was offline',
  maintenance_lock: 'The site was under maintenance',
  command_active: 'Another command was in progress',
  warnings_not_accepted: 'A warning had not been accepted',
};

function createQuantityFormatter(unit) {
  return (value) => formatQuantity({ value: formatExactNumber(value), unit });
}

function getActionLabel(action) {
  return ACTIONS[action]?.label ?? 'Other command';
}

function findPointDefinition(point) {
  return Object.values(POINTS).find((definitions) => point in definitions)?.[point];
}

function formatPointMapEntry({ sourcePoint, point, scale = 1, offset = 0, valueMap }) {
  const { label = 'Other reading', stateLabels = [] } = findPointDefinition(point) ?? {};
  const stateTexts = Object.entries(valueMap ?? {}).map(
    ([sourceValue, stateIndex]) => `${sourceValue} = ${stateLabels[stateIndex] ?? stateIndex}`,
  );
  return [
    `${NEUTRAL_POINT_LABELS[point] ?? label} from ${sourcePoint}`,
    formatLinearConversion({ scale, offset }),
    valueMap && `(${stateTexts.join(', ')})`,
  ]
    .filter(Boolean)
    .join(' ');
}

/** The fields that the log shows, in order. format receives a non-null value and the groups. */
const AUDIT_FIELDS = {
  name: { label: 'Name' },
  timeZone: { label: 'Time zone', format: formatTimeZone },
  ...mapValues(THRESHOLD_FIELDS, ({ label, unit }) => ({
    label,
    format: createQuantityFormatter(unit),
  })),
  email: { label: 'E-mail' },
  role: { label: 'Role', format: (role) => ROLE_LABELS[role] },
  groupIds: { label: 'Groups', format: formatGroupIds },
  code: { label: 'Code' },
  groupName: { label: 'Group', nullText: UNGROUPED_NAME },
  lat: { label: 'Latitude', format: formatExactNumber },
  lng: { label: 'Longitude', format: formatExactNumber },
  addressNote: { label: 'Address note' },
  gatewayId: { label: 'Gateway ID' },
  type: { label: 'Type', format: (type) => ASSET_TYPES[type]?.label },
  make: { label: 'Make' },
  model: { label: 'Model' },
  serial: { label: 'Serial' },
  installDate: { label: 'Install date', format: (date) => formatDate(date) },
  ratedValue: { label: 'Rated capacity' },
  ratedUnit: { label: 'Rated unit' },
  tankLitres: { label: 'Tank size', format: createQuantityFormatter('L') },
  nominalVoltageV: { label: 'Nominal voltage', format: createQuantityFormatter('V') },
  commands: {
    label: 'Allowed commands',
    format: (actions) => actions.map(getActionLabel).join(', '),
  },
  pointMap: {
    label: 'Point map',
    format: (entries) => entries.map(formatPointMapEntry).join('\n'),
  },
  createdCount: { label: 'Records added' },
  keyCount: { label: 'Keys issued' },
  replacedKeyCount: { label: 'Earlier keys revoked' },
  action: { label: 'Command', format: getActionLabel },
  parameters: {
    label: 'Temperature',
    format: ({ setpointC }) => setpointC && createQuantityFormatter('°C')(setpointC),
  },
  acceptedWarnings: {
    label: 'Warnings accepted',
    format: (warnings) => warnings.map((warning) => describeWarning(warning, []).title).join('\n'),
  },
  reason: { label: 'Reason' },
  note: { label: 'Note' },
};

/** Unlike describeGroups, it keeps a group that has since been deleted in the list. */
function formatGroupIds(groupIds, groups) {
  const knownGroups = groupIds.map(
    (id) => groups.find((group) => group.id === id) ?? { id, name: 'Deleted group' },
  );
  return describeGroups(groupIds, knownGroups);
}

/** Returns null for an absent or empty value. */
function formatValue(field, value, groups) {
  const { format = String, nullText = null } = AUDIT_FIELDS[field];
  if (value === undefined) return null;
  return value === null ? nullText : format(value, groups) || null;
}

/** Lists {label, text, oldText} for an audit entry. oldText is null unless a value was replaced. */
export function listAuditValues({ oldValues, newValues, refusalReason }, groups) {
  const rows = Object.entries(AUDIT_FIELDS).flatMap(([field, { label }]) => {
    const oldText = formatValue(field, oldValues?.[field], groups);
    const newText = formatValue(field, newValues?.[field], groups);
    if (oldText === null && newText === null) return [];
    if (!oldValues || !newValues) return { label, text: newText ?? oldText, oldText: null };
    return { label, text: newText ?? EMPTY_TEXT, oldText: oldText ?? EMPTY_TEXT };
  });
  if (!refusalReason) return rows;
  const text = REFUSAL_LABELS[refusalReason] ?? 'Another reason';
  return [...rows, { label: 'Why it was refused', text, oldText: null }];
}

/** Names what an entry concerns, with its command and with site unless targetName names it. */
export function describeAuditTarget({ targetName, newValues }, site) {
  const commandLabel = newValues?.action && getActionLabel(newValues.action);
  const siteName = site && !targetName.includes(site.name) && site.name;
  return joinDetails(commandLabel, targetName, siteName);
}
