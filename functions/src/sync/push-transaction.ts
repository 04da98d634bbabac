import type { Firestore, Transaction } from 'firebase-admin/firestore';
import type { SyncRequest } from '@/domain/sync/sync-protocol';
import type { SyncRecord } from '@/domain/records/records';
import type { ServerVersion } from '@/domain/sync/resolve-change';
import type { ServerContext } from '../server-context';
import { getActivationTime } from './project-slots';
import { readAccountRecords, type AccountRecords } from './read-account-records';
import {
  createContentDocument,
  getLimitGroup,
  getRecordCollection,
  getSequenceDocument,
  type RecordHeader,
} from './record-documents';

/**
 * The writes of one push. A Firestore transaction cannot read its own writes, so each write also
 * updates `account`.
 */
export class PushTransaction {
  private constructor(
    private readonly firestore: Firestore,
    private readonly transaction: Transaction,
    private readonly uid: string,
    private readonly cursor: number,
    readonly account: AccountRecords,
  ) {}

  static async begin(
    context: ServerContext,
    transaction: Transaction,
    uid: string,
    { cursor, changes }: SyncRequest,
  ): Promise<PushTransaction> {
    const records = changes.map(({ record }) => record);
    const account = await readAccountRecords(context, transaction, uid, records);
    return new PushTransaction(context.firestore, transaction, uid, cursor, account);
  }

  writeRecord(version: ServerVersion, geometry?: string): void {
    const { id } = version.record;
    const document = {
      ...createContentDocument(version, this.allocateSequenceNumber(), geometry),
      activatedAt: getActivationTime(this.account, version.record),
    };
    this.transaction.set(getRecordCollection(this.firestore, this.uid).doc(id), document);
    this.adjustGroupCount(this.account.headers.get(id)?.record, -1);
    this.adjustGroupCount(version.record, 1);
    this.account.headers.set(id, document);
  }

  /**
   * Keeps the stored record, and moves it after the sender's cursor: a device skips the versions that
   * it pulls while it has an edit of its own.
   */
  resendRecord(id: string, header: RecordHeader): void {
    const sequenceNumber =
      header.sequenceNumber > this.cursor ? header.sequenceNumber : this.allocateSequenceNumber();
    this.transaction.update(getRecordCollection(this.firestore, this.uid).doc(id), {
      sequenceNumber,
      ...(header.record && { processedEdits: header.processedEdits }),
    });
    this.account.headers.set(id, { ...header, sequenceNumber });
  }

  saveSequenceNumber(): void {
    const { lastSequenceNumber } = this.account;
    this.transaction.set(getSequenceDocument(this.firestore, this.uid), { lastSequenceNumber });
  }

  private allocateSequenceNumber(): number {
    this.account.lastSequenceNumber += 1;
    return this.account.lastSequenceNumber;
  }

  private adjustGroupCount(record: SyncRecord | null | undefined, difference: number): void {
    const { groupCounts } = this.account;
    const group = record && getLimitGroup(record);
    if (group) {
      groupCounts.set(group, (groupCounts.get(group) ?? 0) + difference);
    }
  }
}
