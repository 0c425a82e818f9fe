import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { ScrollView, View } from 'react-native';
import { z } from 'zod';

import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { FormField } from '../../components/FormField';
import { Note } from '../../components/Note';
import { Sheet } from '../../components/Sheet';
import { LIMITS } from '../../contest/limits';
import type { Cut } from '../../reports/winners/placingsTable';
import { formatCount } from '../../text/wording';

const USUAL_CUTS = [3, 5, 10, null];
const RANGE = `Enter a whole number from 1 to ${formatCount(LIMITS.teams)}.`;

const formSchema = z.object({
  places: z.string().transform(Number).pipe(z.int(RANGE).min(1, RANGE).max(LIMITS.teams, RANGE)),
});

export const cutLabel = (cut: Cut): string => (cut === null ? 'Everyone' : `Top ${cut}`);

interface CutSheetProps {
  readonly cut: Cut;
  readonly onPick: (cut: Cut) => void;
  readonly onClose: () => void;
}

export function CutSheet({ cut, onPick, onClose }: CutSheetProps) {
  const { control, handleSubmit } = useForm({ resolver: zodResolver(formSchema), defaultValues: { places: '' } });
  const submit = () => void handleSubmit(({ places }) => onPick(places))();
  return (
    <Sheet tall title="Places to print" onClose={onClose}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="gap-4 p-4">
        <View className="flex-row flex-wrap gap-2">
          {USUAL_CUTS.map((usual) => (
            <Chip key={usual} label={cutLabel(usual)} selected={usual === cut} onPress={() => onPick(usual)} />
          ))}
        </View>
        <FormField
          control={control}
          name="places"
          label="Another number"
          inputMode="numeric"
          onSubmitEditing={submit}
        />
        <Button label="Use this number" onPress={submit} />
        <Note>Teams that share the last place are all printed.</Note>
      </ScrollView>
    </Sheet>
  );
}
