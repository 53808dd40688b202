import { describe, expect, it } from 'vitest';
import { fakeLanguageModel } from '../../dev/fakeLanguageModel.js';
import { createLanguageModel } from '../../src/modules/ai/languageModel.js';
import { createTestApp, createTestConfig } from '../support/app.js';
import { createSignedInClient } from '../support/clients.js';
import { startHttpServer, type RequestResponder } from '../support/httpServer.js';
import { TEST_TIMEOUT_MS } from '../support/timeouts.js';

const REPORT = 'A challenge confirmed an allergy\nto chicken. Beef is suspected.';
const CHICKEN_PROPOSAL = {
  name: 'chicken',
  status: 'confirmed',
  passage: 'A challenge confirmed an allergy to chicken.',
};
const PANEL = 'Composition: chick-\nen meal (18 %), RICE, minerals. Crude protein 30 %';

function respondWithContent(content: string | null): RequestResponder {
  return (_request, response) => response.json({ choices: [{ message: { role: 'assistant', content } }] });
}

function respondWithReply(reply: object) {
  return respondWithContent(JSON.stringify(reply));
}

async function createClientWithModel(respond: RequestResponder, { apiKey = '', timeoutMs = TEST_TIMEOUT_MS } = {}) {
  const { url, requests } = await startHttpServer(respond);
  const config = createTestConfig({ AI_BASE_URL: `${url}/v1/`, AI_MODEL: 'local-model', AI_API_KEY: apiKey });
  const app = createTestApp({ languageModel: createLanguageModel(config, timeoutMs) });
  return { requests, client: await createSignedInClient({ app, isPro: true }) };
}

describe.each(['/ai/allergens', '/ai/ingredients'])('POST %s', (path) => {
  const app = createTestApp({ languageModel: fakeLanguageModel });

  it.each([
    { name: 'a free user', user: {} },
    { name: 'a user whose Pro has expired', user: { isPro: true, proExpiresAt: new Date(0) } },
  ])('returns 403 to $name', async ({ user }) => {
    const client = await createSignedInClient({ app, ...user });

    expect((await client.post(path).send({ text: REPORT })).body).toMatchObject({ status: 403, code: 'pro_required' });
  });

  it('returns 503 when AI_BASE_URL is unset', async () => {
    const languageModel = createLanguageModel(createTestConfig());
    const client = await createSignedInClient({ app: createTestApp({ languageModel }), isPro: true });

    expect((await client.post(path).send({ text: REPORT })).body).toMatchObject({
      status: 503,
      code: 'ai_not_configured',
    });
  });

  it.each([0, 20_001])('returns 400 for %i characters', async (length) => {
    const client = await createSignedInClient({ app, isPro: true });

    expect((await client.post(path).send({ text: 'a'.repeat(length) })).status).toBe(400);
  });

  it('returns 429 for the 51st call of a day', async () => {
    const client = await createSignedInClient({ app, isPro: true });
    await Promise.all(
      Array.from({ length: 50 }, () => client.post('/ai/allergens').send({ text: REPORT }).expect(200)),
    );

    expect((await client.post(path).send({ text: REPORT })).status).toBe(429);
  });

  it('sends the text to the configured model as a message of its own', async () => {
    const { client, requests } = await createClientWithModel(respondWithReply({}));

    await client.post(path).send({ text: REPORT });

    expect(requests[0]?.path).toBe('/v1/chat/completions');
    expect(requests[0]?.body).toMatchObject({
      model: 'local-model',
      messages: [
        { role: 'system', content: expect.not.stringContaining(REPORT) },
        { role: 'user', content: REPORT },
      ],
    });
  });

  it.each([
    { apiKey: 'test-key', expected: 'Bearer test-key' },
    { apiKey: '', expected: undefined },
  ])('sends Authorization $expected for AI_API_KEY $apiKey', async ({ apiKey, expected }) => {
    const { client, requests } = await createClientWithModel(respondWithReply({}), { apiKey });

    await client.post(path).send({ text: REPORT });

    expect(requests.map((request) => request.get('Authorization'))).toEqual([expected]);
  });

  it.each<[string, RequestResponder]>([
    ['never responds', () => {}],
    ['stalls in the body', (_request, response) => response.write('{"choices":')],
  ])('returns 504 when the model %s', async (_failure, respond) => {
    const { client } = await createClientWithModel(respond, { timeoutMs: 200 });

    expect((await client.post(path).send({ text: REPORT })).body).toMatchObject({ status: 504, code: 'ai_timeout' });
  });

  it.each<[string, RequestResponder]>([
    ['returns 401', (_request, response) => response.sendStatus(401)],
    ['returns 429', (_request, response) => response.sendStatus(429)],
    ['drops the connection', (request) => request.socket.destroy()],
    ['sends no choices', (_request, response) => response.json({ choices: [] })],
    ['refuses without content', respondWithContent(null)],
    ['refuses in prose', respondWithContent('I cannot help with that.')],
    ['sends truncated JSON', respondWithContent('{"proposals": [')],
    ['sends the wrong types', respondWithReply({ proposals: ['chicken'], ingredients: 'chicken' })],
  ])('returns 502 when the model %s', async (_failure, respond) => {
    const { client } = await createClientWithModel(respond);

    expect((await client.post(path).send({ text: REPORT })).body).toMatchObject({ status: 502, code: 'ai_failed' });
  });
});

describe('allergen proposals', () => {
  it.each([
    { fault: 'an invented passage', name: 'soy', passage: 'She reacts to soy.' },
    { fault: 'a passage without its name', name: 'soy', passage: 'Beef is suspected.' },
    { fault: 'an empty passage', name: 'beef', passage: '' },
    { fault: 'an empty name', name: '-', passage: 'Beef is suspected.' },
    { fault: 'a repeated name', name: 'Chicken', passage: 'allergy to chicken' },
  ])('omit the one with $fault', async ({ name, passage }) => {
    const proposals = [CHICKEN_PROPOSAL, { name, passage, status: 'suspected' }];
    const { client } = await createClientWithModel(respondWithReply({ proposals }));

    const response = await client.post('/ai/allergens').send({ text: REPORT });

    expect(response.body).toEqual({ proposals: [CHICKEN_PROPOSAL] });
  });

  it('are read from a Markdown code fence', async () => {
    const reply = { proposals: [CHICKEN_PROPOSAL] };
    const { client } = await createClientWithModel(
      respondWithContent(`\`\`\`json\n${JSON.stringify(reply)}\n\`\`\`\n`),
    );

    expect((await client.post('/ai/allergens').send({ text: REPORT })).body).toEqual(reply);
  });
});

describe('an ingredient list', () => {
  it('may differ from the text in case, spacing and hyphenation', async () => {
    const reply = { ingredients: ['Chicken meal (18%)', 'rice', 'minerals'] };
    const { client } = await createClientWithModel(respondWithReply(reply));

    expect((await client.post('/ai/ingredients').send({ text: PANEL })).body).toEqual(reply);
  });

  it('is refused when it holds an invented ingredient', async () => {
    const { client } = await createClientWithModel(respondWithReply({ ingredients: ['salmon meal', 'rice'] }));

    expect((await client.post('/ai/ingredients').send({ text: PANEL })).body).toMatchObject({
      status: 502,
      code: 'ai_failed',
    });
  });
});
