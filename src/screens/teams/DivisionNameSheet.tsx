import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { ScrollView } from 'react-native';
import { z } from 'zod';

import { Button } from '../../components/Button';
import { FormField } from '../../components/FormField';
import { Sheet } from '../../components/Sheet';
import { addDivision, divisionNameField, hasDivisions, renameDivision } from '../../contest/teams/divisions';
import type { Contest, Division } from '../../contest/types';
import { useAttempt } from '../../hooks/useAttempt';
import { editContest } from '../../stores/contests/contests';

interface DivisionNameSheetProps {
  readonly contest: Contest;
  /** Absent for a new one. */
  readonly division?: Division;
  readonly onClose: () => void;
}

export function DivisionNameSheet({ contest, division, onClose }: DivisionNameSheetProps) {
  const attempt = useAttempt();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ name: divisionNameField(contest, division?.id) })),
    defaultValues: { name: division?.name ?? '' },
  });
  const save = () =>
    attempt(
      handleSubmit(({ name }) => {
        editContest((current, context) =>
          division ? renameDivision(current, division.id, name) : addDivision(current, name, context),
        );
        onClose();
      }),
    );
  return (
    <Sheet tall title={division ? 'Rename division' : 'New division'} onClose={onClose}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="gap-4 p-4">
        <FormField
          control={control}
          name="name"
          label="Division name"
          hint={hasDivisions(contest) ? undefined : 'Every team starts in the first division.'}
          autoFocus
          autoCapitalize="words"
          onSubmitEditing={save}
        />
        <Button label="Save" onPress={save} />
      </ScrollView>
    </Sheet>
  );
}
