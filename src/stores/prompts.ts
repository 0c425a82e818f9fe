import { create } from 'zustand';

export interface Choice<Answer> {
  readonly label: string;
  readonly answer: Answer;
  readonly tone?: 'primary' | 'tonal' | 'danger';
}

export interface Question<Answer> {
  readonly title: string;
  readonly message?: string;
  readonly choices: readonly Choice<Answer>[];
  /** The way out, which answers undefined, as the back button does. "Cancel" unless given. */
  readonly dismissLabel?: string;
}

export interface OpenQuestion extends Question<unknown> {
  readonly settle: (answer: unknown) => void;
}

export interface Notice {
  readonly message: string;
  readonly action?: { readonly label: string; readonly run: () => void };
}

interface Prompts {
  /** Shown one at a time, oldest first. */
  readonly questions: readonly OpenQuestion[];
  readonly notice: Notice | null;
  /** The route key of the notice's screen. Null until the action that gave it has finished navigating. */
  readonly noticeScreen: string | null;
}

export const usePrompts = create<Prompts>(() => ({ questions: [], notice: null, noticeScreen: null }));

/** Shows a dialog. `Alert.alert` does nothing in a browser and holds only three buttons on Android. */
export function ask<const Answer>(question: Question<Answer>): Promise<Answer | undefined> {
  return new Promise((resolve) => {
    const open: OpenQuestion = {
      ...question,
      settle: (answer) => {
        usePrompts.setState(({ questions }) => ({ questions: questions.filter((each) => each !== open) }));
        resolve(answer as Answer | undefined);
      },
    };
    usePrompts.setState(({ questions }) => ({ questions: [...questions, open] }));
  });
}

interface Confirmation extends Omit<Question<true>, 'choices'> {
  readonly confirmLabel: string;
  readonly tone?: Choice<true>['tone'];
}

export async function confirm({ confirmLabel, tone, ...question }: Confirmation): Promise<boolean> {
  return (await ask({ ...question, choices: [{ label: confirmLabel, answer: true, tone }] })) ?? false;
}

export const confirmDiscard = (title: string): Promise<boolean> =>
  confirm({ title, confirmLabel: 'Discard', tone: 'danger', dismissLabel: 'Keep editing' });

export async function inform(title: string, message: string): Promise<void> {
  await ask({ title, message, choices: [], dismissLabel: 'OK' });
}

/** Shows a snackbar, in place of any that is showing. */
export const notify = (notice: Notice): void => usePrompts.setState({ notice, noticeScreen: null });

export const keepNoticeOn = (noticeScreen: string): void => usePrompts.setState({ noticeScreen });

export const dismissNotice = (): void => usePrompts.setState({ notice: null });
