import type { PageMetrics } from '../geometry/pageMetrics';
import type { Size } from '../geometry/types';

export type PaperFormat = 'A4' | 'Letter';
export type PageSizeOption = PaperFormat | 'fit';

/** Portrait sizes in whole points, which is what the printer accepts. */
const PAPER_SIZES: Record<PaperFormat, Size> = {
  A4: { width: 595, height: 842 },
  Letter: { width: 612, height: 792 },
};

/** One inch. A page that fits a thin strip would otherwise round to no width at all. */
const MIN_PAPER_EDGE_POINTS = 72;

/** The regions whose usual paper is US Letter. */
const LETTER_REGION_CODES = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

export function getPaperFormat(regionCode: string | null): PaperFormat {
  return LETTER_REGION_CODES.includes(regionCode ?? '') ? 'Letter' : 'A4';
}

/** Returns the size of the PDF page in points. A wide image gets a landscape page. */
export function computePaperSize(metrics: PageMetrics, option: PageSizeOption): Size {
  if (option === 'fit') {
    return {
      width: Math.max(MIN_PAPER_EDGE_POINTS, Math.round(metrics.width / metrics.pixelsPerPoint)),
      height: Math.max(MIN_PAPER_EDGE_POINTS, Math.round(metrics.height / metrics.pixelsPerPoint)),
    };
  }
  const { width, height } = PAPER_SIZES[option];
  return metrics.width > metrics.height ? { width: height, height: width } : { width, height };
}
