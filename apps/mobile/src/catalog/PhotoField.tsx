import { limits } from '@shopbell/contracts';
import { Button, Column, IconTile, Line, ProgressBar, radius, Text } from '@shopbell/design';
import { useState, type ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';

import { messageOf } from '../api/ApiError';
import { uploadPhoto } from '../api/uploadPhoto';
import { useCanWrite } from '../projects/currentProject';
import { useAccount, useCapabilities } from '../state/contexts';

interface PhotoFieldProps {
  photoUrl: string | null | undefined;
  error: string | undefined;
  /** The share uploaded so far, while an upload is under way. */
  progress: number | undefined;
  onProgress(share: number | undefined): void;
  onChange(photoUrl: string | null): void;
}

const PREVIEW_SIZE = 72;

export function PhotoField({
  photoUrl,
  error,
  progress,
  onProgress,
  onChange,
}: PhotoFieldProps): ReactElement {
  const { credentials } = useAccount();
  const { pickPhoto } = useCapabilities();
  const [failure, setFailure] = useState<string>();
  const disabled = !useCanWrite() || progress !== undefined;
  const problem = failure ?? error;

  async function choose(): Promise<void> {
    setFailure(undefined);
    try {
      const photo = await pickPhoto();
      if (!photo) return;
      if (photo.size > limits.photoBytes) {
        throw new Error(`Choose a photo of up to ${limits.photoBytes / 1024 ** 2} MB.`);
      }
      onProgress(0);
      onChange(await uploadPhoto(credentials, photo, onProgress));
    } catch (cause) {
      setFailure(messageOf(cause));
    } finally {
      onProgress(undefined);
    }
  }

  return (
    <Column gap="sm">
      <Line gap="md" wraps>
        {photoUrl ? (
          <Image aria-label="The chosen photo" source={{ uri: photoUrl }} style={styles.preview} />
        ) : (
          <IconTile name="image" size={PREVIEW_SIZE} />
        )}
        <Button
          kind="accent"
          compact
          label={photoUrl ? 'Change photo' : 'Add a photo'}
          disabled={disabled}
          onPress={choose}
        />
        {photoUrl ? (
          <Button
            kind="outlined"
            compact
            label="Remove"
            spokenLabel="Remove photo"
            disabled={disabled}
            onPress={() => onChange(null)}
          />
        ) : null}
      </Line>
      {progress !== undefined && <ProgressBar label="Uploading the photo" share={progress} />}
      {problem ? (
        <Text role="alert" variant="caption" tone="danger">
          {problem}
        </Text>
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  preview: { borderRadius: radius.input, height: PREVIEW_SIZE, width: PREVIEW_SIZE },
});
