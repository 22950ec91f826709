import { useAction } from './useAction';

type Options<Entity> = {
  deleteRecord(id: string): Promise<void>;
  restoreRecord(record: Entity): Promise<unknown>;
  /** The text of the toast that offers Undo. */
  message: string;
  onDeleted(): void;
};

/** Returns the function that deletes `record`, or undefined when no record is stored yet. */
export function useUndoableDelete<Entity extends { id: string }>(
  record: Entity | null | undefined,
  { deleteRecord, restoreRecord, message, onDeleted }: Options<Entity>,
): (() => void) | undefined {
  const deleteAction = useAction(async (deletedRecord: Entity) => {
    await deleteRecord(deletedRecord.id);
    onDeleted();
    return { message, undo: () => restoreRecord(deletedRecord) };
  });

  return record ? () => deleteAction.run(record) : undefined;
}
