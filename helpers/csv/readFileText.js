import { CsvFileError } from './CsvFileError';

const MAX_FILE_BYTES = 10 * 1024 * 1024;

function requireSizeWithinLimit(byteCount) {
  if (byteCount > MAX_FILE_BYTES) {
    throw new CsvFileError(
      `file size must be at most ${MAX_FILE_BYTES} bytes, got ${byteCount}`,
      'This file is larger than 10 MB. Delete the columns that you do not need, or split it into smaller files.',
    );
  }
}

/** Returns the text of a picked file, {size, readBytes()}. Some file providers give no size. */
export async function readFileText(file) {
  requireSizeWithinLimit(file.size ?? 0);
  const bytes = await file.readBytes();
  requireSizeWithinLimit(bytes.byteLength);
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch (error) {
    throw new CsvFileError(
      `file must be UTF-8 text: ${error.message}`,
      'This file is not UTF-8 text. In Excel, choose Save As, then “CSV UTF-8”. In Google Sheets, choose Download, then “Comma-separated values”.',
    );
  }
}
