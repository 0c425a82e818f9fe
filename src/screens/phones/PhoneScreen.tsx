import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions, useNavigation } from '@react-navigation/native';
import { Controller, useForm } from 'react-hook-form';

import { Button } from '../../components/Button';
import { FormField } from '../../components/FormField';
import { IconButton } from '../../components/IconButton';
import { Note } from '../../components/Note';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { phoneOf } from '../../contest/crew/crew';
import { nextPhoneName } from '../../contest/crew/crewEdits';
import { phoneFormSchema } from '../../contest/crew/phoneForm';
import { judgedCategories, tablesOf } from '../../contest/lookup';
import { useAskBeforeLeaving } from '../../hooks/useAskBeforeLeaving';
import { useAttempt } from '../../hooks/useAttempt';
import { useContestOnArrival } from '../../hooks/useContest';
import type { RouteProps } from '../../routes/routes';
import { forgetContact } from '../../stores/phones/contacts';
import { addHelper, removeHelper, savePhone } from '../../stores/phones/crew';
import { ChipChoice } from './ChipChoice';

export function PhoneScreen({ route: { params } }: RouteProps<'Phone'>) {
  const navigation = useNavigation();
  const attempt = useAttempt();
  const contest = useContestOnArrival();
  const phone = params && phoneOf(contest, params.phoneId);
  const helper = phone?.id === contest.phoneId ? undefined : phone;
  const { control, formState, handleSubmit } = useForm({
    defaultValues: {
      name: phone?.name ?? nextPhoneName(contest),
      tables: [...(phone?.tables ?? [])],
      categoryIds: [...(phone?.categoryIds ?? [])],
    },
    resolver: zodResolver(phoneFormSchema(contest, phone?.id)),
  });
  const release = useAskBeforeLeaving(formState.isDirty);
  const leave = (invitedId?: string) => {
    release();
    navigation.dispatch(invitedId ? StackActions.replace('Exchange', { phoneId: invitedId }) : StackActions.pop());
  };
  const save = (invitesAgain: boolean) =>
    handleSubmit((typed) =>
      attempt(() => {
        if (!phone) return leave(addHelper(typed));
        savePhone({ ...phone, ...typed });
        if (invitesAgain) forgetContact(contest, phone.id);
        leave(invitesAgain ? phone.id : undefined);
      }),
    );
  const remove = () => attempt(async () => helper && (await removeHelper(helper)) && leave());

  const tables = tablesOf(contest).map(({ number }) => ({ value: number, label: `Table ${number}` }));
  const categories = judgedCategories(contest).map(({ id, name }) => ({ value: id, label: name }));
  return (
    <Screen
      title={phone?.name ?? 'Add a helper'}
      help="phones"
      actions={helper && <IconButton icon="delete-outline" label="Remove helper" onPress={remove} />}
      footer={<Button label={phone ? 'Save' : 'Invite'} onPress={save(false)} />}
    >
      <FormField control={control} name="name" label="Phone’s name" autoCapitalize="words" selectTextOnFocus />
      <Controller
        control={control}
        name="tables"
        render={({ field }) => (
          <ChipChoice title="Its tables" options={tables} chosen={field.value} onChange={field.onChange} />
        )}
      />
      <Controller
        control={control}
        name="categoryIds"
        render={({ field }) => (
          <ChipChoice title="Its categories" options={categories} chosen={field.value} onChange={field.onChange} />
        )}
      />
      {Math.max(tables.length, categories.length) > 1 && (
        <Note>Choosing its work is optional. It guides the phone, and forbids nothing.</Note>
      )}
      {helper && (
        <Row
          icon="qr-code"
          title="Invite again"
          detail="For a phone that no longer has the contest"
          onPress={save(true)}
        />
      )}
    </Screen>
  );
}
