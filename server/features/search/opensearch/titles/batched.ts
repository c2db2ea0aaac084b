/** Gives a function whose calls, until the caller next waits, are answered by one call of `answerAll`. */
export function batched<Question, Answer>(
  answerAll: (questions: Question[]) => Promise<Answer[]>,
): (question: Question) => Promise<Answer> {
  let batch: { questions: Question[]; answers: Promise<Answer[]> } | undefined;
  const open = (): NonNullable<typeof batch> => {
    const questions: Question[] = [];
    const answers = Promise.resolve().then(() => {
      batch = undefined;
      return answerAll(questions);
    });
    return { questions, answers };
  };
  return async question => {
    const { questions, answers } = (batch ??= open());
    const position = questions.push(question) - 1;
    return (await answers)[position];
  };
}
