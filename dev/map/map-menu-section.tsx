import type { ReactElement } from 'react';
import { showParcelOnMap } from '@/application/map/map-link';
import { ListGroup } from '@/ui/list-group';
import { ListRow } from '@/ui/list-row';
import type { Sheet } from '@/ui/use-sheet';
import { DEMO_PARCELS, FRENCH_DEMO_PARCELS } from '../demo/demo-locations';

const MENU_ROWS = [
  { title: 'Open demo parcel', parcel: DEMO_PARCELS.field },
  { title: 'Open the wood of 4,323 corners', parcel: DEMO_PARCELS.wood },
  { title: 'Open a French parcel', parcel: FRENCH_DEMO_PARCELS.field },
];

export function MapMenuSection({ sheet }: { sheet: Sheet }): ReactElement {
  return (
    <ListGroup title="Map">
      {MENU_ROWS.map(({ title, parcel }) => (
        <ListRow
          key={title}
          title={title}
          onPress={() => sheet.close().then(() => showParcelOnMap(parcel))}
        />
      ))}
    </ListGroup>
  );
}
