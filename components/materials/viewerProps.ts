import type { Material } from '@/domains/units/schema';

export interface PageViewProps {
  material: Material;
  pageIndex: number;
  /** Shows the region that the teacher has zoomed to, instead of the whole page. */
  isFollowingZoom?: boolean;
}

export interface PaneProps extends Omit<PageViewProps, 'isFollowingZoom'> {
  /** A swipe past either end reports -1 or the page count. */
  onPageIndexChange: (pageIndex: number) => void;
  /** Called when the count is known, and whenever it changes. It is 1 without pages. */
  onPageCountChange: (pageCount: number) => void;
  isReadOnly?: boolean;
}

export interface FileProps {
  /** A file that exists. */
  uri: string;
}
