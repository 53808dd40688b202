import { getSharedFileName } from '../utils/getSharedFileName';

it.each([
  ['Lab report.PDF', 'application/pdf', 'Lab report.pdf'],
  ['Scan 1.2.2027', 'application/pdf', 'Scan 1.2.2027.pdf'],
  ['x-ray.pdf', 'image/png', 'x-ray.png'],
])('gives %s the extension of %s', (fileName, mimeType, expectedName) => {
  expect(getSharedFileName({ fileName, mimeType })).toBe(expectedName);
});
