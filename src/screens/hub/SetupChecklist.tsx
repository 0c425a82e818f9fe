import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Note } from '../../components/Note';
import { Panel } from '../../components/Panel';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { describeSeating } from '../../contest/judges/seating';
import { statusOf } from '../../contest/progress';
import { noticeFor } from '../../contest/rules/presets';
import { summariseRules } from '../../contest/rules/ruleWording';
import { CATEGORY_LOCK_NOTICE } from '../../contest/setup/categoryEdits';
import {
  needsJudges,
  SETUP_STEPS,
  type SetupProblem,
  setupProblems,
  type SetupStep,
} from '../../contest/setup/readiness';
import type { Contest } from '../../contest/types';
import { useContest } from '../../hooks/useContest';
import { countOf } from '../../text/wording';
import { FixChip } from './FixChip';
import { PaperSteps, runsOnPaper } from './PaperSteps';
import { SubscriptionStep } from './SubscriptionStep';

const SUMMARIES: Record<SetupStep, (contest: Contest) => string> = {
  Teams: ({ teams }) => countOf(teams.length, 'team'),
  Judges: (contest) => (needsJudges(contest) ? describeSeating(contest) : 'No judges needed'),
  Categories: ({ categories }) => countOf(categories.length, 'category', 'categories'),
};

/** What is ready and what is not, each with its fix. It goes once the first card is saved. */
export function SetupChecklist() {
  const navigation = useNavigation();
  const contest = useContest();
  if (statusOf(contest) !== 'setup') return null;
  const { rules } = contest;
  const problems = setupProblems(contest);
  const isJudged = needsJudges(contest);
  const onPaper = isJudged && runsOnPaper(contest);
  const notice = noticeFor(rules.preset);
  return (
    <Panel testID="setup-checklist" className="px-0">
      <View className="flex-row items-center pl-4 pr-2">
        <Text role="heading" variant="headline" className="flex-1 pb-2">
          {problems.length === 0 ? 'Ready to score' : 'Before you score'}
        </Text>
        {problems.length === 0 && !onPaper && isJudged && (
          <View className="-mt-3">
            <IconButton icon="print" label="Contest kit" onPress={() => navigation.navigate('ContestKit')} />
          </View>
        )}
      </View>
      {problems.length === 0 ? (
        // Folded, so that the way into scoring stays in sight on a small phone.
        <Text color="muted" className="px-4 pb-2">
          {SETUP_STEPS.map((step) => SUMMARIES[step](contest)).join(' · ')}
        </Text>
      ) : (
        SETUP_STEPS.map((step) => (
          <Step
            key={step}
            step={step}
            summary={SUMMARIES[step](contest)}
            problems={problems.filter((problem) => problem.step === step)}
          />
        ))
      )}
      {isJudged && (
        <Row
          flat
          icon={notice ? 'warning' : 'check-circle'}
          color={notice ? 'warning' : 'success'}
          title={`${rules.name} rules`}
          detail={notice ?? summariseRules(rules)}
          trailing={<Icon name="chevron-right" color="muted" />}
          onPress={() => navigation.navigate('Rules')}
        />
      )}
      {onPaper && <PaperSteps contest={contest} />}
      <SubscriptionStep contest={contest} />
      {isJudged && (
        <View className="px-3.5 pt-2">
          <Note>{CATEGORY_LOCK_NOTICE}</Note>
        </View>
      )}
    </Panel>
  );
}

interface StepProps {
  readonly step: SetupStep;
  readonly summary: string;
  readonly problems: readonly SetupProblem[];
}

function Step({ step, summary, problems }: StepProps) {
  const navigation = useNavigation();
  const ready = problems.length === 0;
  const screen = problems[0]?.screen;
  const fixes = problems.flatMap((problem) => problem.fixes);
  return (
    <>
      <Row
        flat
        icon={ready ? 'check-circle' : 'warning'}
        color={ready ? 'success' : 'warning'}
        title={step}
        detail={ready ? summary : problems.map(({ message }) => message).join('\n')}
        trailing={<Icon name="chevron-right" color="muted" />}
        onPress={() => (screen ? navigation.navigate(screen) : navigation.navigate('Hub', { screen: step }))}
      />
      {fixes.length > 0 && (
        <View className="flex-row flex-wrap gap-2 pb-2 pl-14 pr-4">
          {fixes.map((fix) => (
            <FixChip key={fix.label} fix={fix} />
          ))}
        </View>
      )}
    </>
  );
}
