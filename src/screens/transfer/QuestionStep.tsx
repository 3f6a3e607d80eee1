import {useState} from 'react';
import {Banner, ErrorBanner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {RowGroup} from '../../components/Card';
import {ChoiceRow} from '../../components/ChoiceRow';
import {useFormatters} from '../../hooks/useFormatters';
import {useReplaceImportOptions} from '../../hooks/useImports';
import type {ImportDetail, ImportQuestion} from '../../types/import';
import {CoordinateSystemChoices} from './CoordinateSystemChoices';
import {ImportStep, StepHeading} from './ImportStep';
import {describeChoice, describeQuestion} from './questionTexts';

interface QuestionStepProps {
  detail: ImportDetail;
  question: ImportQuestion;
}

export function QuestionStep({detail, question}: QuestionStepProps) {
  const formatters = useFormatters();
  const replaceOptions = useReplaceImportOptions(detail.id);
  const [answer, setAnswer] = useState<string | null>(null);
  // The same question returns when its answer does not fit the file.
  const isRepeated = detail.options[question.kind] !== null;

  function sendAnswer() {
    replaceOptions.mutate({...detail.options, [question.kind]: answer});
  }

  return (
    <ImportStep
      footer={
        <>
          <ErrorBanner error={replaceOptions.error} />
          <Button
            label="Continue"
            isDisabled={answer === null}
            isBusy={replaceOptions.isPending}
            onPress={sendAnswer}
          />
        </>
      }>
      <StepHeading {...describeQuestion(question)} />
      {isRepeated && (
        <Banner
          message="That choice doesn't fit this file. Try another."
          icon="error-outline"
          tone="warning"
        />
      )}
      {question.position ? (
        <CoordinateSystemChoices
          position={question.position}
          selectedCode={answer}
          onSelect={setAnswer}
        />
      ) : (
        <RowGroup>
          {question.choices.map(choice => (
            <ChoiceRow
              key={choice.value}
              {...describeChoice(question.kind, choice, formatters)}
              role="radio"
              isChecked={choice.value === answer}
              onPress={() => setAnswer(choice.value)}
            />
          ))}
        </RowGroup>
      )}
    </ImportStep>
  );
}
