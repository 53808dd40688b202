// Reads one JSON request a line from standard input, and prints one verdict a line. See docs/verdicts.md.
import { createInterface } from 'node:readline';

import { array, object, string } from 'yup';

import { analyzeFood, computeQualityScore, computeVerdict } from '../src/domain/verdict';

const REQUEST_ERROR = 'A request must be a JSON object with ingredientsText and allergenIds';
const ALLERGEN_IDS_ERROR = 'allergenIds must be an array of strings, such as ["chicken"]';

const requestSchema = object({
  name: string(),
  ingredientsText: string().defined(),
  allergenIds: array(string().required()).required(ALLERGEN_IDS_ERROR).typeError(ALLERGEN_IDS_ERROR),
})
  .required(REQUEST_ERROR)
  .typeError(REQUEST_ERROR)
  .strict();

function answerRequest(line: string): object {
  const { name, ingredientsText, allergenIds } = requestSchema.validateSync(JSON.parse(line));
  const analysis = analyzeFood({ name, ingredientsText });
  const { color, hits, unknownReason } = computeVerdict(
    analysis,
    allergenIds.map((allergenId) => ({ allergenId, freeText: null, status: 'confirmed' })),
  );
  return {
    verdict: color,
    hits: hits.map(({ ingredient, allergy, kind }) => ({ ingredient, allergenId: allergy.allergenId, kind })),
    qualityScore: computeQualityScore(analysis)?.score ?? null,
    unknownReason: unknownReason ?? undefined,
  };
}

let lineNumber = 0;
createInterface({ input: process.stdin, crlfDelay: Infinity }).on('line', (line) => {
  lineNumber += 1;
  if (line.trim() === '') return;
  try {
    console.log(JSON.stringify(answerRequest(line)));
  } catch (error) {
    // An error takes its request's output line, so that later responses keep their positions.
    console.log(JSON.stringify({ error: `Line ${lineNumber}: ${(error as Error).message}` }));
    process.exitCode = 1;
  }
});
