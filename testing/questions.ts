import { usePrompts } from '../src/stores/prompts';

/** Presses a button of the dialog that is showing, and returns the dialog's words. */
export async function answerWith(label: string): Promise<string> {
  await new Promise((resolve) => setTimeout(resolve));
  const [question] = usePrompts.getState().questions;
  const choice = question?.choices.find((each) => each.label === label);
  if (!question || (!choice && label !== (question.dismissLabel ?? 'Cancel')))
    throw new Error(`No dialog offers "${label}".`);
  question.settle(choice?.answer);
  return `${question.title} ${question.message}`;
}

export const pressUndo = (): void => usePrompts.getState().notice.action.run();
