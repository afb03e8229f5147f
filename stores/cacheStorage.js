/**
 * Stores {summary, tables} in AsyncStorage, where tables maps a name to an array of objects.
 * Android limits a value to about 2 MB and the store to 6 MB, so a table is split into chunks
 * and a chunk names its fields once.
 */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { chunk, mapValues } from 'es-toolkit';
import { haveSameItems } from '../helpers/memoizeChunks';

const SCHEMA_VERSION = 1;
const KEY_PREFIX = 'mastwatch.cache.';
const MANIFEST_KEY = `${KEY_PREFIX}manifest`;
const ROWS_PER_CHUNK = 50;

/** Exists while chunks are being written, because multiSet is not atomic on iOS. */
const DIRTY_FLAG_KEY = `${KEY_PREFIX}dirty`;

/** The rows last written under each key. A chunk of the same objects is not written again. */
let writtenChunks = new Map();

function encodeChunk(rows, omittedFields) {
  const fields = [...new Set(rows.flatMap(Object.keys))].filter(
    (field) => !omittedFields.includes(field),
  );
  return JSON.stringify({ fields, rows: rows.map((row) => fields.map((field) => row[field])) });
}

function decodeChunk(json) {
  const { fields, rows } = JSON.parse(json);
  return rows.map((values) =>
    Object.fromEntries(fields.map((field, index) => [field, values[index]])),
  );
}

function isChunkWritten(key, rows) {
  return haveSameItems(rows, writtenChunks.get(key) ?? []);
}

async function listCacheKeys() {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
}

export async function writeCache({ summary, tables, omittedFields }) {
  const chunksByTable = mapValues(tables, (rows, tableName) =>
    chunk(rows, ROWS_PER_CHUNK).map((chunkRows, index) => [
      `${KEY_PREFIX}${tableName}.${index}`,
      chunkRows,
    ]),
  );
  const chunks = new Map(Object.values(chunksByTable).flat());
  const keysByTable = mapValues(chunksByTable, (tableChunks) => tableChunks.map(([key]) => key));
  const changedPairs = [...chunks]
    .filter(([key, rows]) => !isChunkWritten(key, rows))
    .map(([key, rows]) => [key, encodeChunk(rows, omittedFields)]);
  const manifest = JSON.stringify({ schemaVersion: SCHEMA_VERSION, summary, keysByTable });

  writtenChunks = new Map();
  await AsyncStorage.setItem(DIRTY_FLAG_KEY, 'true');
  await AsyncStorage.multiSet([...changedPairs, [MANIFEST_KEY, manifest]]);
  writtenChunks = chunks;
  // This removes the dirty flag, with the chunks that are no longer used.
  await removeKeys(
    (await listCacheKeys()).filter((key) => key !== MANIFEST_KEY && !chunks.has(key)),
  );
}

/**
 * Returns {summary, tables, isConsistent}, or null when there is no cache of this schema version.
 * After an interrupted write, isConsistent is false and a table can repeat or lack rows.
 */
export async function readCache() {
  const manifest = JSON.parse(await AsyncStorage.getItem(MANIFEST_KEY));
  if (manifest?.schemaVersion !== SCHEMA_VERSION) return null;
  const jsonByKey = new Map(await AsyncStorage.multiGet(await listCacheKeys()));
  const tables = mapValues(manifest.keysByTable, (keys) =>
    keys.flatMap((key) => decodeChunk(jsonByKey.get(key))),
  );
  return { summary: manifest.summary, tables, isConsistent: !jsonByKey.has(DIRTY_FLAG_KEY) };
}

async function removeKeys(keys) {
  // On Android, multiRemove rejects an empty list.
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
}

export async function deleteCache() {
  writtenChunks = new Map();
  await removeKeys(await listCacheKeys());
}
