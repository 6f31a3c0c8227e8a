import { endpoints } from '@shopbell/contracts';

import { readAnswer, unreachable, type Credentials } from './httpClient';

const TIMEOUT_MS = 5 * 60_000;

/** Returns the photo's address. Uses XMLHttpRequest, because fetch reports no progress. */
export async function uploadPhoto(
  credentials: Credentials,
  photo: Blob,
  onProgress: (share: number) => void,
): Promise<string> {
  const { method, path } = endpoints.uploads.create;
  const form = new FormData();
  form.append('file', photo);

  const request = new XMLHttpRequest();
  await new Promise((resolve, reject) => {
    request.open(method, credentials.serverUrl + path);
    request.setRequestHeader('authorization', `Bearer ${credentials.token}`);
    request.timeout = TIMEOUT_MS;
    request.upload.onprogress = ({ loaded, total }) => onProgress(total > 0 ? loaded / total : 0);
    request.onload = resolve;
    request.onerror = () => reject(unreachable());
    request.ontimeout = () => reject(unreachable(true));
    request.send(form);
  });
  const answer = readAnswer(credentials, request.status, request.responseText);
  return (answer as { photoUrl: string }).photoUrl;
}
