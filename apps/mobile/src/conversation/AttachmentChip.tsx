import {
  attachmentFamily,
  attachmentLabel,
  type AttachmentFamily,
  type Message,
} from '@shopbell/contracts';
import { Icon, Line, MIN_TARGET, Text, Touchable, type IconName } from '@shopbell/design';
import type { ReactElement } from 'react';
import { Linking, StyleSheet } from 'react-native';

const icons: Record<AttachmentFamily, IconName> = {
  voice: 'mic',
  photo: 'image',
  video: 'video',
  file: 'file-text',
  location: 'map-pin',
  unknown: 'paperclip',
};

export function attachmentIcon(kind: string): IconName {
  return icons[attachmentFamily(kind)];
}

export function AttachmentChip({
  attachment,
}: {
  attachment: NonNullable<Message['attachment']>;
}): ReactElement {
  const { kind, url } = attachment;
  const tone = url ? 'accent' : 'soft';
  const chip = (
    <Line>
      <Icon name={attachmentIcon(kind)} tone={tone} size={18} />
      <Text variant="control" tone={tone}>
        {attachmentLabel(kind)}
      </Text>
      {url ? <Icon name="external-link" tone={tone} size={14} /> : null}
    </Line>
  );
  if (!url) return chip;
  return (
    <Touchable role="link" onPress={() => Linking.openURL(url)} style={styles.target}>
      {chip}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', marginVertical: -8, minHeight: MIN_TARGET },
});
