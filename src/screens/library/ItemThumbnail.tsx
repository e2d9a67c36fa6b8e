import type { ReactElement } from 'react';

import { WorksheetThumbnail } from '../../components/page/WorksheetThumbnail';
import type { Size } from '../../domain/geometry/types';
import type { LibraryItem } from '../../domain/library/types';
import { useWorksheetContent } from '../../hooks/useWorksheetContent';

/** The first page of `item`. It loads its own annotations, so that their arrival renders nothing else. */
export function ItemThumbnail({ item, width, height }: Size & { item: LibraryItem }): ReactElement {
  const [firstPage] = item.pages;
  const content = useWorksheetContent(firstPage);
  return <WorksheetThumbnail worksheet={firstPage} content={content} width={width} height={height} />;
}
