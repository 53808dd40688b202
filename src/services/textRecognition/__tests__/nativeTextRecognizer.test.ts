import { extractTextFromImage } from 'expo-text-extractor';

import { nativeTextRecognizer } from '../nativeTextRecognizer';

jest.mock('expo-text-extractor', () => ({ extractTextFromImage: jest.fn(async () => ['Lamb, rice,', 'minerals']) }));

describe('nativeTextRecognizer', () => {
  it('returns the lines that the platform recognizes in the image', async () => {
    const lines = await nativeTextRecognizer.recognizeText('file:///cache/label.jpg');

    expect(extractTextFromImage).toHaveBeenCalledWith('file:///cache/label.jpg');
    expect(lines).toEqual(['Lamb, rice,', 'minerals']);
  });
});
