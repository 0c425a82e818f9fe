import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';

import { Chip } from '../../components/Chip';
import { IconButton } from '../../components/IconButton';
import { PickerSheet } from '../../components/PickerSheet';
import { Text } from '../../components/Text';
import { useWindowClass } from '../../hooks/useWindowClass';
import { rankingTitle } from '../../scoring/placingWording';
import { setFullScreen } from '../../services/fullScreen';
import { confirm } from '../../stores/prompts';
import type { Ceremony } from './useCeremony';

export function AwardsBar({ ceremony, isFinal }: { readonly ceremony: Ceremony; readonly isFinal: boolean }) {
  const navigation = useNavigation();
  const { hasRail, isSideways } = useWindowClass();
  const [jumping, setJumping] = useState(false);
  const { steps, position, facesCrowd, faceCrowd, goTo } = ceremony;
  const openings = steps.flatMap(({ round, call }, value) =>
    call ? [] : { value, label: round ? rankingTitle(round.ranking) : 'Start' },
  );
  const turn = () => {
    faceCrowd(!facesCrowd);
    setFullScreen(!facesCrowd);
  };
  const askToTurn = async () => {
    const question = { title: 'Face the announcer?', message: 'This screen will then show who is called next.' };
    if (!steps[position + 1] || (await confirm({ ...question, confirmLabel: 'Show' }))) turn();
  };
  return (
    <View className="min-h-14 flex-row items-center px-1">
      <IconButton icon="close" label="Leave awards mode" onPress={() => navigation.goBack()} />
      <View className="flex-1 px-1">
        {!facesCrowd && (
          <Text variant="title" numberOfLines={1}>
            Awards mode
          </Text>
        )}
        {!isFinal && (
          <Text variant="caption" color={facesCrowd ? 'faint' : 'warning'} numberOfLines={1}>
            Provisional
          </Text>
        )}
      </View>
      {facesCrowd ? (
        <IconButton icon="mic" label="Face the announcer" onPress={() => void askToTurn()} />
      ) : (
        (hasRail || isSideways) && <Chip label="Face the crowd" className="mx-1" onPress={turn} />
      )}
      <IconButton icon="format-list-bulleted" label="Go to" onPress={() => setJumping(true)} />
      {!facesCrowd && (
        <>
          <IconButton icon="tune" label="Order and depth" onPress={() => navigation.navigate('Ceremony')} />
          <IconButton
            icon="info-outline"
            label="Help"
            onPress={() => navigation.navigate('Help', { topic: 'awards' })}
          />
        </>
      )}
      {jumping && (
        <PickerSheet
          title="Go to"
          options={openings}
          value={openings.filter(({ value }) => value <= position).at(-1)?.value}
          onPick={goTo}
          onClose={() => setJumping(false)}
        />
      )}
    </View>
  );
}
