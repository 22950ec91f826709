import type { Profile } from '../../domain/entities/profile';
import type { Connection } from '../database';
import { profiles } from '../schema/profile.schema';

/** Returns null before setup and after erase. */
export async function findProfile(
  connection: Connection,
): Promise<Profile | null> {
  return (await connection.select().from(profiles).get()) ?? null;
}

export async function replaceProfile(
  connection: Connection,
  profile: Profile,
): Promise<void> {
  await connection.delete(profiles);
  await connection.insert(profiles).values(profile);
}

export async function updateProfile(
  connection: Connection,
  changes: Partial<Profile>,
): Promise<void> {
  await connection.update(profiles).set(changes);
}
