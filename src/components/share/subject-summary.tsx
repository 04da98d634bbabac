import type { ReactElement } from 'react';
import type { ExportSubject } from '@/application/export/export-subject';
import { useReportQuery } from '@/application/export/use-report-query';
import { describeTotals, listAreaNotes } from '@/domain/report/describe-summary';
import { Column, Row } from '@/ui/layout';
import { Readout } from '@/ui/readout';
import { Text } from '@/ui/text';
import { PlanView } from '../plan/plan-view';

const PLAN_HEIGHT = 170;

/** The plan and the totals with which a report opens. */
export function SubjectSummary({ subject }: { subject: ExportSubject }): ReactElement {
  const { data } = useReportQuery(['report-totals'], subject, (report, context) => ({
    totals: describeTotals(report, context),
    notes: listAreaNotes(report, context),
  }));
  return (
    <Column gap="sm" padding="sm">
      <PlanView
        parcels={subject.parcels.map(({ snapshot, lot }) => ({ ...snapshot, lot }))}
        drawings={subject.drawings}
        height={PLAN_HEIGHT}
      />
      <Row canWrap>
        {data?.totals.map(({ label, value }) => (
          <Readout key={label} label={label} value={value} />
        ))}
      </Row>
      {data?.notes.map((note) => (
        <Text key={note} variant="secondary">
          {note}
        </Text>
      ))}
    </Column>
  );
}
