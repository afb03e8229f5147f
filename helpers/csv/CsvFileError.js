/** A file that cannot be imported. userMessage names the cause and the fix. */
export class CsvFileError extends Error {
  constructor(message, userMessage) {
    super(message);
    this.name = 'CsvFileError';
    this.userMessage = userMessage;
  }
}
