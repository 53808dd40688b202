// Reads one JSON request a line from standard input, and prints one verdict a line. See docs/verdicts.md.
import { createInterface } from 'node:readline';

import { array, object, string } from 'yup';

import { analyzeFood, computeQualityScore, computeVerdict } from '../src/domain/verdict';

const requestSchema = object({
  name: string(),
  ingredientsText: string().defined(),
  allergenIds: array(string().required()).required(),
}).strict();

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

createInterface({ input: process.stdin, crlfDelay: Infinity }).on('line', (line) => {
  if (line.trim() === '') return;
  try {
    console.log(JSON.stringify(answerRequest(line)));
  } catch (error) {
    // An error takes its request's output line, so that later responses keep their positions.
    console.log(JSON.stringify({ error: String(error) }));
    process.exitCode = 1;
  }
});
