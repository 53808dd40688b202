import { spawnSync } from 'node:child_process';

function runScript(...lines) {
  const { stdout, status } = spawnSync('npm', ['run', '--silent', 'verdicts'], {
    input: lines.join('\n'),
    encoding: 'utf8',
  });
  return {
    responses: stdout
      .trim()
      .split('\n')
      .map((line) => JSON.parse(line)),
    status,
  };
}

describe('npm run verdicts', () => {
  it('prints the verdict, hits and score', () => {
    const result = runScript('{"ingredientsText": "Riz, bœuf", "allergenIds": ["beef"]}');

    expect(result).toEqual({
      status: 0,
      responses: [
        { verdict: 'red', hits: [{ ingredient: 'bœuf', allergenId: 'beef', kind: 'match' }], qualityScore: 60 },
      ],
    });
  });

  it('names the line number and the expected format in an error', () => {
    const { responses } = runScript('', '[]');

    expect(responses).toEqual([
      { error: 'Line 2: A request must be a JSON object with ingredientsText and allergenIds' },
    ]);
  });

  it('answers an invalid line with an error and continues', () => {
    const result = runScript('{"ingredientsText": "Rice"}', '{"ingredientsText": "", "allergenIds": []}');

    expect(result).toMatchObject({
      status: 1,
      responses: [{ error: expect.stringContaining('allergenIds') }, { verdict: 'unknown', qualityScore: null }],
    });
  });
});
