import type { ChosenColumns, ImportChoices, ImportQuestion as Question } from '@bank/contract/wire/imports';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../kit/Row';
import { RowGroup } from '../kit/RowGroup';
import { Text } from '../kit/Text';

interface Props {
  question: Question;
  onAnswer: (choices: ImportChoices) => void;
}

function Ask({ message, answers }: { message: string; answers: { title: string; onPress: () => void }[] }) {
  const { t } = useTranslation();
  return (
    <>
      <Text variant="heading" role="heading" aria-level={2}>
        {message}
      </Text>
      <RowGroup>
        {answers.map((answer, at) => (
          <Row key={at} {...answer} />
        ))}
      </RowGroup>
      <Text variant="detail" ink="second">
        {t('imports.remembered')}
      </Text>
    </>
  );
}

/** Asks for one column at a time. */
function AskColumns({ question, onAnswer }: Props) {
  const { t } = useTranslation();
  const [columns, setColumns] = useState<Partial<ChosenColumns>>({});
  const [hasTwo, setHasTwo] = useState(false);
  const needed = [
    'date',
    'description',
    ...(hasTwo ? (['debit', 'credit'] as const) : (['amount'] as const)),
  ] as const;
  const [role = 'amount', next] = needed.filter((name) => columns[name] === undefined);
  const free = question.options.filter(({ value }) => !Object.values(columns).includes(Number(value)));
  const answers = free.map(({ value, label }) => {
    const chosen = { ...columns, [role]: Number(value) };
    return {
      title: label,
      onPress: () => (next ? setColumns(chosen) : onAnswer({ columns: chosen as ChosenColumns })),
    };
  });
  if (role === 'amount' && free.length > 1)
    answers.push({ title: t('imports.twoColumns'), onPress: () => setHasTwo(true) });
  return <Ask message={t(`imports.columns.${role}`)} answers={answers} />;
}

export function ImportQuestion({ question, onAnswer }: Props) {
  const { choice, message, options } = question;
  if (choice === 'columns') return <AskColumns question={question} onAnswer={onAnswer} />;
  const answers = options.map(({ value, label }) => ({
    title: label,
    onPress: () => onAnswer({ [choice]: value }),
  }));
  return <Ask message={message} answers={answers} />;
}
