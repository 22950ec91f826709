import type { CollectionResult } from '../domain/care/collection';
import type { CollectionPeriod } from '../domain/entities/collectionPeriod';
import {
  deleteCollectionPeriod,
  findCollectionResult,
  listCollectionPeriods,
  upsertCollectionPeriod,
} from '../storage/repositories/collection.repository';
import { createReconcilingBinder } from './createReconcilingBinder';
import type { RemindersService } from './reminders.service';
import type { ServiceContext } from './serviceContext';

export type CollectionsService = {
  listPeriods(): Promise<CollectionPeriod[]>;
  findResult(id: string): Promise<CollectionResult | null>;
  savePeriod(period: CollectionPeriod): Promise<void>;
  deletePeriod(id: string): Promise<void>;
};

export function createCollectionsService(
  { database, dependencies }: ServiceContext,
  reminders: RemindersService,
): CollectionsService {
  const bindWrite = createReconcilingBinder(database, reminders);
  return {
    listPeriods: database.bindQuery(listCollectionPeriods),
    findResult: id =>
      database.runQuery(connection =>
        findCollectionResult(connection, id, dependencies.getCurrentTime()),
      ),
    savePeriod: bindWrite(upsertCollectionPeriod),
    deletePeriod: bindWrite(deleteCollectionPeriod),
  };
}
