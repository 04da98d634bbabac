import type { TFunction } from 'i18next';
import { UNAVAILABLE, type LandData, type LandDataRow } from './land-data';
import type { ConstraintResult } from './planning-constraints';

export interface ConstraintRow extends LandDataRow {
  status: ConstraintResult['status'];
}

function describeResult(
  { status, names, omittedNameCount }: ConstraintResult,
  t: TFunction,
): string {
  switch (status) {
    case 'present':
      return names.length > 0
        ? [...names, ...(omittedNameCount ? [`+${omittedNameCount}`] : [])].join('; ')
        : t('land.present');
    case 'none':
      return t('land.noneMapped');
    case 'none-in-partial-data':
      return t('land.noneInPartialData');
    case 'unavailable':
      return t('common.unavailable');
  }
}

/** One row for each kind that a source covers at the parcel, with those that are present first. */
export function describeConstraints({ constraints = [] }: LandData, t: TFunction): ConstraintRow[] {
  if (constraints === UNAVAILABLE) {
    const value = t('common.unavailable');
    return [{ key: 'constraints', label: t('land.planning'), value, status: UNAVAILABLE }];
  }
  const rows = constraints.map((result) => ({
    key: result.kind,
    label: t(`land.constraints.${result.kind}`),
    value: describeResult(result, t),
    status: result.status,
  }));
  return [
    ...rows.filter(({ status }) => status === 'present'),
    ...rows.filter(({ status }) => status !== 'present'),
  ];
}

/** The statement that must accompany an empty result. Null where there is none. */
export function getConstraintCaveat({ constraints }: LandData, t: TFunction): string | null {
  const hasEmptyResult =
    Array.isArray(constraints) &&
    constraints.some(({ status }) => status === 'none' || status === 'none-in-partial-data');
  return hasEmptyResult ? t('land.planningCaveat') : null;
}
