const familyLabels = {
  voice: 'Voice message',
  photo: 'Photo',
  video: 'Video',
  file: 'File',
  location: 'Location',
  unknown: 'Attachment',
};
export type AttachmentFamily = keyof typeof familyLabels;

// Each channel has its own words for the same things.
const families = new Map<string, AttachmentFamily>([
  ['voice', 'voice'],
  ['voice_note', 'voice'],
  ['audio', 'voice'],
  ['ptt', 'voice'],
  ['photo', 'photo'],
  ['image', 'photo'],
  ['video', 'video'],
  ['file', 'file'],
  ['document', 'file'],
  ['location', 'location'],
]);

export function attachmentFamily(kind: string): AttachmentFamily {
  return families.get(kind) ?? 'unknown';
}

export function attachmentLabel(kind: string): string {
  return familyLabels[attachmentFamily(kind)];
}
