import type { ChannelKind } from '@shopbell/contracts';
import { Avatar, Icon } from '@shopbell/design';
import { memo } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import marks from '../../assets/channelMarks.json';

export const ChannelMark = memo(function ChannelMark(props: { kind: ChannelKind; size?: number }) {
  const { kind, size = 17 } = props;
  if (kind === 'other') return <Icon name="messages-square" size={size} />;
  return (
    <Svg aria-hidden width={size} height={size} viewBox="-8 -8 40 40">
      <Circle cx={12} cy={12} r={20} fill={marks[kind].color} />
      <Path d={marks[kind].path} fill="white" />
    </Svg>
  );
});

interface CustomerAvatarProps {
  name: string;
  channelKind: ChannelKind | null;
}

export const CustomerAvatar = memo(function CustomerAvatar({
  name,
  channelKind,
}: CustomerAvatarProps) {
  return <Avatar name={name} corner={channelKind && <ChannelMark kind={channelKind} />} />;
});
