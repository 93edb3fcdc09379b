import {sum} from 'es-toolkit';
import {isHiddenProperty} from '../../domain/access/hiddenFields';
import {AppError} from '../../domain/core/errors';
import type {CheckName} from '../../domain/integrity/operations';
import {CompanyDatabase} from '../core/CompanyDatabase';
import type {Context} from '../core/context';
import type {Handler} from '../core/serverModule';
import {UnitOfWork} from '../core/UnitOfWork';
import {
  afterSaleScan,
  collectionScan,
  productionScan,
  purchaseOrderScan,
  purchasePlanScan,
  shipmentScan,
} from './documentScans';
import type {Scan} from './scan';
import {ledgerScan, lockScan, stockDocScan, supplyScan} from './stockScans';
import {taskScans} from './taskScans';
import {productionTotalsScan, salesTotalsScan} from './totalsScans';

const SCANS: Record<CheckName, Scan[]> = {
  ledger: [ledgerScan, stockDocScan],
  locks: [lockScan, supplyScan],
  production: [productionScan],
  collections: [collectionScan],
  shipments: [shipmentScan, afterSaleScan],
  purchasing: [purchaseOrderScan, purchasePlanScan],
  reports: [salesTotalsScan, productionTotalsScan],
  tasks: taskScans,
};

/** A read-only transaction sees one instant and takes no locks, so concurrent commands cause no finding and do not wait. */
function readSnapshot<Result>(
  {environment, company, now}: Context,
  read: (store: UnitOfWork) => Promise<Result>,
): Promise<Result> {
  return environment.firestore.runTransaction(
    transaction =>
      read(new UnitOfWork(new CompanyDatabase(environment, company.id, transaction), now)),
    {readOnly: true},
  );
}

async function countCheckRecords(store: UnitOfWork, check: CheckName): Promise<number> {
  return sum(await Promise.all(SCANS[check].map(scan => scan.countRecords(store))));
}

export const checkPage: Handler<'integrity.checkPage'> = async (
  context,
  {check, scanIndex, cursor},
) => {
  const scan = SCANS[check][scanIndex];
  if (!scan) {
    throw new AppError('core.notFound');
  }
  const [{findings, checkedCount, nextCursor}, totalCount] = await Promise.all([
    readSnapshot(context, store => scan.checkPage(store, cursor)),
    scanIndex === 0 && !cursor ? countCheckRecords(context.store, check) : null,
  ]);
  const nextScanPosition = scanIndex + 1 < SCANS[check].length ? {scanIndex: scanIndex + 1} : null;
  return {
    findings: findings.map(finding =>
      isHiddenProperty(context.role, finding.subject) ? {...finding, values: null} : finding,
    ),
    checkedCount,
    totalCount,
    nextPosition: nextCursor ? {scanIndex, cursor: nextCursor} : nextScanPosition,
  };
};
