import type { Quadrilateral } from '../../../domain/geometry/types';
import type { PhotoAnalysis } from './analyzePhoto';
import { createEdgeBorders, createFrameBorders } from './border';
import { detectLines } from './detectLines';
import { findOutlines } from './findOutlines';
import { getOutlineCorners, type Outline } from './outline';
import { scoreBoundary } from './scoreBoundary';
import { scoreContent } from './scoreContent';

/** Only this many outlines, those with the best boundaries, get the slower content score. */
const SHORTLIST_LENGTH = 50;

export interface ScoredOutline {
  outline: Outline;
  /** In grid cells. */
  corners: Quadrilateral;
  score: number;
}

function sortByScore(candidates: ScoredOutline[]): ScoredOutline[] {
  return candidates.sort((first, second) => second.score - first.score);
}

/** Returns the quadrilaterals of straight edges and frame sides that look most like a page, the best first. */
export function rankOutlines(photo: PhotoAnalysis): ScoredOutline[] {
  const edgeBorders = detectLines(photo.edges).flatMap((line) => createEdgeBorders(line, photo));
  const candidates = findOutlines([...edgeBorders, ...createFrameBorders(photo)], photo).map((outline) => {
    const corners = getOutlineCorners(outline, photo);
    return { outline, corners, score: scoreBoundary(outline, corners, photo) };
  });
  const shortlist = sortByScore(candidates)
    .slice(0, SHORTLIST_LENGTH)
    .map(({ outline, corners, score }) => ({
      outline,
      corners,
      score: score + scoreContent(outline, corners, photo),
    }));
  return sortByScore(shortlist);
}
