import { randomUUID } from 'node:crypto';

import { id as idField, limits, type User } from '@shopbell/contracts';
import { and, eq, lt, notExists } from 'drizzle-orm';

import { DAY, shift } from '../../core/clock';
import type { Db } from '../../core/db/database';
import { catalogItems, memberships, uploads } from '../../core/db/schema';
import { badField, found, Refusal } from '../../core/http/refusals';
import type { Services } from '../../core/services';

const LONGEST_SIDE = 1280;
const PHOTO_LOADERS = ['Jpeg', 'Png', 'Webp', 'Nsgif'].map(
  (kind) => `VipsForeignLoad${kind}Buffer`,
);

export function photoUrlOf({ settings }: Services, id: string): string {
  return `${settings.publicUrl}/uploads/${id}`;
}

function notAPhoto(): never {
  throw badField('file', 'This is not a JPEG, PNG, WebP or GIF photo, or it is damaged.');
}

/** Encoding anew turns the photo upright and leaves its metadata, and anything hidden, behind. */
async function toSmallJpeg(file: Buffer): Promise<Buffer> {
  // Loaded on first use: it would add a quarter to an idle server's memory.
  const { default: sharp } = await import('sharp');
  sharp.cache(false);
  sharp.block({ operation: ['VipsForeignLoad'] });
  sharp.unblock({ operation: PHOTO_LOADERS });

  if (file.length === 0) notAPhoto();
  const photo = sharp(file, { autoOrient: true, limitInputPixels: false, failOn: 'error' });
  const { width, height } = await photo.metadata().catch(notAPhoto);
  if (width * height > limits.photoPixels) {
    throw new Refusal(
      'too_large',
      `The photo has over ${limits.photoPixels / 1e6} million pixels.`,
    );
  }
  return photo
    .resize(LONGEST_SIDE, LONGEST_SIDE, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 82 })
    .toBuffer()
    .catch(notAPhoto);
}

/** Someone who was removed from every project can still sign in, but has no catalog to add to. */
export async function admitUploader({ db, rates }: Services, user: User): Promise<void> {
  await rates.spend('uploads', user.id);
  if (user.isSuperAdmin || (await db.$count(memberships, eq(memberships.userId, user.id)))) return;
  throw new Refusal('forbidden', 'Join a project before uploading photos.');
}

export async function storePhoto(services: Services, file: Buffer): Promise<{ photoUrl: string }> {
  const upload = { id: randomUUID(), jpeg: await toSmallJpeg(file) };
  await services.db.insert(uploads).values({ ...upload, createdAt: services.clock.now() });
  return { photoUrl: photoUrlOf(services, upload.id) };
}

export async function servePhoto({ db }: Services, id: string): Promise<Response> {
  const { jpeg } = found(await db.select().from(uploads).where(eq(uploads.id, id)));
  return new Response(new Uint8Array(jpeg), {
    headers: {
      'content-type': 'image/jpeg',
      'cache-control': 'private, max-age=31536000, immutable',
      'x-content-type-options': 'nosniff',
    },
  });
}

/** The upload behind a `photoUrl`, held against the sweep. Empty means none; undefined, no change. */
export async function claimPhoto(
  tx: Db,
  photoUrl: string | null | undefined,
): Promise<string | null | undefined> {
  if (!photoUrl) return photoUrl === undefined ? undefined : null;
  const id = idField.safeParse(photoUrl.split('/uploads/')[1]).data;
  const [upload] = id
    ? await tx.select({ id: uploads.id }).from(uploads).where(eq(uploads.id, id)).for('key share')
    : [];
  if (!upload) throw badField('photoUrl', 'Use the address that uploading the photo gave.');
  return upload.id;
}

export async function sweepUnusedPhotos({ db, clock }: Services): Promise<void> {
  const itsItem = db.select().from(catalogItems).where(eq(catalogItems.photoId, uploads.id));
  await db
    .delete(uploads)
    .where(and(lt(uploads.createdAt, shift(clock.now(), -DAY)), notExists(itsItem)));
}
