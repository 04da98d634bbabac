import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { usePreferences } from '@/application/core/use-preferences';
import type { ExportSubject } from '@/application/export/export-subject';
import { describeTotals } from '@/domain/report/describe-summary';
import { createReportContext } from '@/domain/report/report';
import { Column, Row } from '@/ui/layout';
import { Readout } from '@/ui/readout';
import { SPACING } from '@/ui/tokens';
import { PlanView } from '../plan/plan-view';

const PLAN_HEIGHT = 170;

/** The plan and the totals with which a report opens. */
export function SubjectSummary({ subject }: { subject: ExportSubject }): ReactElement {
  const { t } = useTranslation();
  const context = createReportContext(usePreferences(), t);
  const parcels = subject.parcels.map(({ snapshot }) => snapshot);
  return (
    <Column gap="sm" style={styles.summary}>
      <PlanView parcels={parcels} drawings={subject.drawings} height={PLAN_HEIGHT} />
      <Row canWrap>
        {describeTotals(parcels, subject.drawings.length, context).map(({ label, value }) => (
          <Readout key={label} label={label} value={value} />
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({ summary: { padding: SPACING.sm } });
