import { Image, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { StageText } from './StageText';
import { fittedSize, type Room, scaleFor } from './stageType';

interface TitleCardProps {
  readonly title: string;
  readonly subtitle?: string;
  readonly logo?: string;
  readonly room: Room;
}

/** Opens the ceremony or a round, and names no team. */
export function TitleCard({ title, subtitle, logo, room }: TitleCardProps) {
  const scale = scaleFor(room);
  const size = fittedSize([title], 72 * scale, { width: room.width, height: room.height / 2 });
  return (
    <View className="w-full items-center" style={{ gap: 12 * scale }}>
      {logo ? (
        <Image
          aria-hidden
          source={{ uri: logo }}
          resizeMode="contain"
          style={{ width: 240 * scale, height: 110 * scale }}
        />
      ) : (
        <Icon name="emoji-events" size={64 * scale} color="muted" />
      )}
      <StageText testID="awards-title" role="heading" variant="display" size={size}>
        {title}
      </StageText>
      {subtitle && (
        <StageText size={26 * scale} color="muted">
          {subtitle}
        </StageText>
      )}
    </View>
  );
}
