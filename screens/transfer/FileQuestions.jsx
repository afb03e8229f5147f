import { CheckRow, SwitchRow } from '../../components/controls/ChoiceRows';
import { ListRow } from '../../components/layout/ListRow';
import { ListSection } from '../../components/layout/ListSection';
import { needsCommandsAnswer } from '../../helpers/csv/assetCommands';
import { getExcerpt } from '../../helpers/csv/describeColumns';
import { replaceForbiddenCharacters } from '../../helpers/csv/siteCodes';
import { formatCount } from '../../helpers/formatNumbers';
import { formatDate } from '../../helpers/formatTimes';
import { joinDetails } from '../../helpers/text';

const QUESTION_TEXTS = {
  dateOrder: { noun: 'date', formatValue: (date) => formatDate(date, 'D MMMM YYYY') },
  decimalMark: { noun: 'number', formatValue: String },
};

/** Lists the {name, text, choices} of each notation that the file leaves ambiguous. */
function listQuestions({ notations }) {
  return Object.entries(notations).flatMap(([name, { question }]) =>
    question ? { name, ...question } : [],
  );
}

/** Returns the message for the first question without an answer, or null. */
export function getUnansweredMessage(draft) {
  const question = listQuestions(draft).find(
    ({ name, choices }) => !choices.some(({ option }) => option === draft.answers[name]),
  );
  return question
    ? `Choose which ${QUESTION_TEXTS[question.name].noun} ${question.text} is.`
    : null;
}

function NotationQuestion({ question: { name, text, choices }, draft }) {
  const { noun, formatValue } = QUESTION_TEXTS[name];
  return (
    <ListSection>
      <ListRow
        icon="help-circle-outline"
        title={`Which ${noun} is ${text}?`}
        subtitle="Your answer applies to the whole file."
      />
      {choices.map(({ option, value }) => (
        <CheckRow
          key={option}
          role="radio"
          title={formatValue(value)}
          isChecked={draft.answers[name] === option}
          onChange={() => draft.setAnswer(name, option)}
        />
      ))}
    </ListSection>
  );
}

/** What only the user can say about a file. Renders nothing for a file that is clear. */
export function FileQuestions({ draft }) {
  const { table, forbiddenCodes, answers, setAnswer } = draft;
  const [exampleCode] = forbiddenCodes;
  return (
    <>
      {table.isHeaderKnown ? null : (
        <ListSection>
          <SwitchRow
            title={`Line ${table.headerRow.lineNumber} holds the column names`}
            subtitle={getExcerpt(joinDetails(...table.headerRow.cells))}
            isOn={answers.hasHeader}
            onChange={(isOn) => setAnswer('hasHeader', isOn)}
          />
        </ListSection>
      )}
      {listQuestions(draft).map((question) => (
        <NotationQuestion key={question.name} question={question} draft={draft} />
      ))}
      {exampleCode ? (
        <ListSection>
          <ListRow
            icon="alert"
            iconColor="major"
            title={`Characters not allowed in ${formatCount(forbiddenCodes.length, 'code')}`}
            subtitle="A code can hold only letters, digits and dashes."
          />
          <SwitchRow
            title="Replace them with dashes"
            subtitle={`${getExcerpt(exampleCode)} becomes ${getExcerpt(replaceForbiddenCharacters(exampleCode))}`}
            isOn={answers.replacesForbiddenCharacters}
            onChange={(isOn) => setAnswer('replacesForbiddenCharacters', isOn)}
          />
        </ListSection>
      ) : null}
      {needsCommandsAnswer(draft) ? (
        <ListSection>
          <SwitchRow
            title="Allow remote commands"
            subtitle="No column lists them. Switch on to let operators start, stop and unlock the new assets."
            isOn={answers.allowsAllCommands}
            onChange={(isOn) => setAnswer('allowsAllCommands', isOn)}
          />
        </ListSection>
      ) : null}
    </>
  );
}
