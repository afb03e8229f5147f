/**
 * A notation is a way of writing values that differs between locales: the order of a date's parts,
 * or the decimal mark. The file's own values settle it where they can; otherwise the user does.
 */
import { uniq, uniqBy } from 'es-toolkit';
import { DATE_ORDERS, listDateInterpretations } from './parseDate';
import { DECIMAL_MARKS, listNumberInterpretations } from './parseQuantity';

/** listInterpretations(text) returns one value, or null, for each of options. */
const NOTATIONS = {
  dateOrder: { options: DATE_ORDERS, listInterpretations: listDateInterpretations },
  decimalMark: {
    options: DECIMAL_MARKS,
    listInterpretations: listNumberInterpretations,
    // Between commas, 1.125 is a decimal, as in this app's exports; 1.200 still needs an answer.
    getDefaultOption: (texts, delimiter) =>
      delimiter === ',' && texts.every((text) => String(Number(text)) === text) ? '.' : null,
  },
};

/** Lists the indexes of the options that fit every value; in a mixed file, that fit any value. */
function listPossibleIndexes(options, interpretations) {
  const indexes = options.map((_, index) => index);
  const consistentIndexes = indexes.filter((index) =>
    interpretations.every(({ values }) => values[index] !== null),
  );
  return consistentIndexes.length > 0 ? consistentIndexes : indexes;
}

function listChoices({ values }, indexes, options) {
  const choices = indexes.map((index) => ({ option: options[index], value: values[index] }));
  return uniqBy(
    choices.filter(({ value }) => value !== null),
    ({ value }) => value,
  );
}

/** Asks about the text with the most meanings, so that one answer settles every other text. */
function findQuestion(interpretations, indexes, options) {
  let question = null;
  for (const interpretation of interpretations) {
    const choices = listChoices(interpretation, indexes, options);
    if (choices.length > (question?.choices.length ?? 1)) {
      question = { text: interpretation.text, choices };
    }
  }
  return question;
}

/**
 * Reads texts in one notation. Returns {question, getValue}. question is null, or
 * {text, choices: [{option, value}]} when the texts are ambiguous. getValue(text, answer) returns
 * the value of one of texts, or null when it has none; answer is the chosen option.
 */
export function interpretTexts(notationName, texts, delimiter) {
  const { options, listInterpretations, getDefaultOption } = NOTATIONS[notationName];
  const interpretations = uniq(texts)
    .map((text) => ({ text, values: listInterpretations(text.normalize('NFKC')) }))
    .filter(({ values }) => values.some((value) => value !== null));
  const valuesByText = new Map(interpretations.map(({ text, values }) => [text, values]));

  const defaultOption = getDefaultOption?.([...valuesByText.keys()], delimiter);
  const indexes = defaultOption
    ? [options.indexOf(defaultOption)]
    : listPossibleIndexes(options, interpretations);

  function getValue(text, answer) {
    const values = valuesByText.get(text);
    if (!values) return null;
    const answerIndex = options.indexOf(answer);
    const index = indexes.includes(answerIndex) ? answerIndex : indexes[0];
    return values[index] ?? values.find((value) => value !== null);
  }

  return { question: findQuestion(interpretations, indexes, options), getValue };
}
