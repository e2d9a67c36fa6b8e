import type { ReactElement } from 'react';

import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { Sheet } from '../../../components/Sheet';
import type { MenuAction } from '../../../services/pullDownMenu';

interface ActionListSheetProps {
  title: string;
  actions: MenuAction[];
  onClose: () => void;
}

function renderActionRow({ title, icon, isDestructive, onSelect }: MenuAction): ReactElement {
  return (
    <ListRow
      key={title}
      title={title}
      icon={icon}
      tone={isDestructive ? 'destructive' : 'default'}
      onPress={onSelect}
    />
  );
}

export function ActionListSheet({ title, actions, onClose }: ActionListSheetProps): ReactElement {
  return (
    <Sheet title={title} onClose={onClose}>
      <ListGroup>{actions.filter((action) => !action.isDestructive).map(renderActionRow)}</ListGroup>
      <ListGroup>{actions.filter((action) => action.isDestructive).map(renderActionRow)}</ListGroup>
    </Sheet>
  );
}
