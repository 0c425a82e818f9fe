import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { ScrollView, View } from 'react-native';
import { z } from 'zod';

import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { FormField } from '../../components/FormField';
import { Note } from '../../components/Note';
import { Row } from '../../components/Row';
import { Section } from '../../components/Section';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { LIMITS } from '../../contest/limits';
import type { Contest } from '../../contest/types';
import { cutFor, type WinnersChoices, withDepth } from '../../reports/winners/choices';
import type { Cut } from '../../reports/winners/placingsTable';
import { type Ranking, rankingsOf, standingsOf } from '../../scoring/standings';
import { formatCount } from '../../text/wording';

const USUAL_CUTS = [3, 5, 10, null];
const RANGE = `Enter a whole number from 1 to ${formatCount(LIMITS.teams)}.`;

const formSchema = z.object({
  places: z.string().transform(Number).pipe(z.int(RANGE).min(1, RANGE).max(LIMITS.teams, RANGE)),
});

const cutLabel = (cut: Cut): string => (cut === null ? 'Everyone' : `Top ${cut}`);

/** Overall and each category once, since a depth holds for all of its divisions. */
const listsIn = (contest: Contest): Ranking[] => [
  ...new Map(rankingsOf(standingsOf(contest)).map((ranking) => [ranking.categoryId, ranking])).values(),
];

/** Undefined where the lists differ. */
function commonCut(contest: Contest, choices: WinnersChoices): Cut | undefined {
  const [first = choices.cut, ...others] = listsIn(contest).map(({ categoryId }) => cutFor(choices, categoryId));
  return others.every((cut) => cut === first) ? first : undefined;
}

export function depthLabel(contest: Contest, choices: WinnersChoices): string {
  const cut = commonCut(contest, choices);
  return cut === undefined ? 'By category' : cutLabel(cut);
}

function CutChoice({ cut, onPick }: { readonly cut: Cut | undefined; readonly onPick: (cut: Cut) => void }) {
  const { control, handleSubmit } = useForm({ resolver: zodResolver(formSchema), defaultValues: { places: '' } });
  const submit = () => void handleSubmit(({ places }) => onPick(places))();
  return (
    <>
      <View className="flex-row flex-wrap gap-2">
        {USUAL_CUTS.map((usual) => (
          <Chip key={usual} label={cutLabel(usual)} selected={usual === cut} onPress={() => onPick(usual)} />
        ))}
      </View>
      <FormField control={control} name="places" label="Another number" inputMode="numeric" onSubmitEditing={submit} />
      <Button label="Use this number" onPress={submit} />
      <Note>Teams that share the last place are all printed.</Note>
    </>
  );
}

interface CutSheetProps {
  readonly contest: Contest;
  readonly choices: WinnersChoices;
  readonly onChange: (choices: WinnersChoices) => void;
  readonly onClose: () => void;
}

/** One depth for every list, or one list's own. */
export function CutSheet({ contest, choices, onChange, onClose }: CutSheetProps) {
  const [list, setList] = useState<Ranking>();
  const pickForAll = (cut: Cut) => {
    onClose();
    onChange({ ...choices, cut, depths: [] });
  };
  const pickFor = ({ categoryId }: Ranking, cut: Cut) => {
    setList(undefined);
    onChange(withDepth(choices, categoryId, cut));
  };
  return (
    <Sheet tall title={list ? `Places to print: ${list.name}` : 'Places to print'} onClose={onClose}>
      <ScrollView key={list?.name} keyboardShouldPersistTaps="handled" contentContainerClassName="gap-4 p-4">
        {list ? (
          <CutChoice cut={cutFor(choices, list.categoryId)} onPick={(cut) => pickFor(list, cut)} />
        ) : (
          <>
            <CutChoice cut={commonCut(contest, choices)} onPick={pickForAll} />
            <Section title="Or set each on its own">
              {listsIn(contest).map((each) => (
                <Row
                  key={each.categoryId}
                  title={each.name}
                  trailing={<Text color="muted">{cutLabel(cutFor(choices, each.categoryId))}</Text>}
                  onPress={() => setList(each)}
                />
              ))}
            </Section>
          </>
        )}
      </ScrollView>
    </Sheet>
  );
}
