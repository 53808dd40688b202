import { useEffect, useState } from 'react';

import { joinRecognizedText } from '@/domain/verdict';
import { useServices } from '@/services/AppServices';
import type { TextRecognizer } from '@/services/textRecognition/TextRecognizer';

interface Recognition {
  status: 'reading' | 'done' | 'noText' | 'failed';
  text: string;
}

async function recognizeList(textRecognizer: TextRecognizer, photoUri: string): Promise<Recognition> {
  try {
    const text = joinRecognizedText(await textRecognizer.recognizeText(photoUri));
    return { status: text === '' ? 'noText' : 'done', text };
  } catch {
    return { status: 'failed', text: '' };
  }
}

/** Without a `photoUri`, the recognition is done and its text is empty. */
export function useTextRecognition(photoUri: string | undefined): Recognition {
  const { textRecognizer } = useServices();
  const [resultsByUri, setResultsByUri] = useState<Record<string, Recognition>>({});

  useEffect(() => {
    if (!photoUri) return;
    void recognizeList(textRecognizer, photoUri).then((result) =>
      setResultsByUri((results) => ({ ...results, [photoUri]: result })),
    );
  }, [photoUri, textRecognizer]);

  if (!photoUri) return { status: 'done', text: '' };
  return resultsByUri[photoUri] ?? { status: 'reading', text: '' };
}
