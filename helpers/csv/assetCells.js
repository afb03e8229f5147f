/** Parsers for the cells of an asset import. Each returns row values, or null for invalid text. */
import { ASSET_TYPES } from '@mastwatch/functions/domain/assetTypes';
import { ACTIONS } from '@mastwatch/functions/domain/commands/actions';
import { attempt } from 'es-toolkit';
import { createKeywordParser, getKeywordKey } from './keywords';
import { parseUnit, splitQuantity } from './parseQuantity';

export const NO_COMMANDS_TEXT = 'None';

const TYPE_SYNONYMS = {
  generator: ['generators', 'genset', 'diesel generator', 'diesel genset', 'DG', 'DG set'],
  battery: ['batteries', 'battery bank', 'battery string'],
  rectifier: ['rectifiers', 'DC plant', 'DC power system', 'SMPS'],
  grid_meter: ['grid', 'mains', 'mains meter', 'meter', 'energy meter', 'AC meter'],
  solar: ['PV', 'solar PV', 'solar array', 'solar panel', 'solar panels', 'PV array'],
  air_con: ['air conditioning', 'HVAC', 'AC unit'],
  door: ['doors', 'door sensor', 'door lock'],
};

const parseTypeName = createKeywordParser(
  Object.entries(ASSET_TYPES).map(([type, { label }]) => [
    type,
    [type, label, ...(TYPE_SYNONYMS[type] ?? [])],
  ]),
);

const parseActionName = createKeywordParser(
  Object.entries(ACTIONS).map(([action, { label, shortLabel }]) => [
    action,
    [action, label, shortLabel],
  ]),
);

export function parseType(text) {
  const type = parseTypeName(text);
  return type && { type };
}

export function parseInstallDate(text, { getNotatedValue }) {
  const installDate = getNotatedValue(text);
  return installDate && { installDate };
}

/** Returns {value, unit}. The unit is the cell's, else the header's, else null. */
function parseQuantity(text, { getNotatedValue, headerUnit }) {
  const { unitText } = splitQuantity(text.normalize('NFKC'));
  const unit = unitText === '' ? headerUnit : (parseUnit(unitText) ?? unitText);
  return { value: getNotatedValue(text), unit };
}

export function parseRatedValue(text, column) {
  const { value, unit } = parseQuantity(text, column);
  if (value === null) return null;
  return unit === null ? { ratedValue: value } : { ratedValue: value, ratedUnit: unit };
}

export function parseRatedUnit(text) {
  return { ratedUnit: parseUnit(text) ?? text };
}

export function parseTankLitres(text, column) {
  const { value, unit } = parseQuantity(text, column);
  return value !== null && (unit ?? 'L') === 'L' ? { tankLitres: value } : null;
}

/** A telecom DC plant is as often written −48 V as 48 V. */
export function parseNominalVoltage(text, column) {
  const { value, unit } = parseQuantity(text, column);
  return value !== null && (unit ?? 'V') === 'V' ? { nominalVoltageV: Math.abs(value) } : null;
}

export function parseCommands(text) {
  if (getKeywordKey(text) === getKeywordKey(NO_COMMANDS_TEXT)) return { commands: [] };
  const names = text.split(/[,;|/\n]/).filter((name) => name.trim() !== '');
  const commands = names.map(parseActionName);
  return commands.includes(null) ? null : { commands };
}

export function parsePointMap(text) {
  const [, pointMap] = attempt(() => JSON.parse(text));
  return Array.isArray(pointMap) ? { pointMap } : null;
}
