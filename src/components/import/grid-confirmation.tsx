import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column } from '@/ui/layout';
import { ListGroup } from '@/ui/list-group';
import { ChoiceRow } from '@/ui/list-row';
import { Notice } from '@/ui/notice';

interface GridConfirmationProps {
  isConfirmed: boolean;
  onChange: (isConfirmed: boolean) => void;
}

/** Asks about values that fit both the national grid and a local site grid. */
export function GridConfirmation({ isConfirmed, onChange }: GridConfirmationProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Column gap="sm">
      <Notice tone="warning" message={t('import.siteGridWarning')} />
      <ListGroup>
        <ChoiceRow
          role="checkbox"
          title={t('import.confirmNationalGrid')}
          isChecked={isConfirmed}
          onPress={() => onChange(!isConfirmed)}
        />
      </ListGroup>
    </Column>
  );
}
