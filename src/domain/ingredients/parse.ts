import { markClaims } from './claims';
import { classifySegments } from './classify';
import { assessLists } from './defects';
import { restoreDelimiters } from './delimiters';
import { matchTerms } from './match';
import { normalizeText } from './normalize';
import { assignSections } from './sections';
import { splitSegments } from './split';
import type { Label } from './types';

/** Reads a label's text in four steps: normalize, split, match and classify. */
export function parseLabel(rawText: string): Label {
  const text = normalizeText(rawText);

  const punctuatedSegments = splitSegments(text);
  matchTerms(punctuatedSegments);
  const segments = restoreDelimiters(punctuatedSegments, text);

  markClaims(segments, text);
  assignSections(segments);
  classifySegments(segments, text);

  const { mainList, unrecognizedRanges, defect } = assessLists(segments, text);
  return { text, segments, mainList, unrecognizedRanges, defect };
}
