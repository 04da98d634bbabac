import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { ListGroup } from '@/ui/list-group';
import { ListRow } from '@/ui/list-row';
import type { Sheet } from '@/ui/use-sheet';
import { browserNetwork } from './browser-network';

export function NetworkMenuSection({ sheet }: { sheet: Sheet }): ReactElement {
  const { isOnline } = useStore(browserNetwork);
  return (
    <ListGroup title="Network">
      <ListRow
        title={isOnline ? 'Go offline' : 'Go online'}
        onPress={() => sheet.close().then(() => browserNetwork.setState({ isOnline: !isOnline }))}
      />
    </ListGroup>
  );
}
