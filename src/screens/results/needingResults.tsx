import type { ComponentType } from 'react';

import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { isComplete } from '../../contest/progress';
import { useContest } from '../../hooks/useContest';
import type { HelpTopic } from '../../routes/routes';

export const ResultsWithheld = () => (
  <EmptyState icon="warning" title="A score is missing or in conflict" message="Go back to Results to see which." />
);

/** A file can bring a gap or a conflict while a report is open, and nothing may be printed from then on. */
export function needingResults<Props extends object>(
  heading: { readonly title: string; readonly help: HelpTopic },
  Content: ComponentType<Props>,
) {
  return function NeedingResults(props: Props) {
    if (isComplete(useContest())) return <Content {...props} />;
    return (
      <Screen {...heading}>
        <ResultsWithheld />
      </Screen>
    );
  };
}
