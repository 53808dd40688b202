import { resolve } from 'node:path';
import { pathToFileURL } from 'node:url';
import { importProducts, type ImportProgress } from '../modules/openData/exportImport.js';
import { runProgram } from '../runProgram.js';
import { runWithDatabase } from './runWithDatabase.js';

const HTTP_URL_PATTERN = /^https?:\/\//i;
const PROGRESS_INTERVAL = 2000;

function resolveSource(argument: string): URL {
  // npm runs a script in the package's directory and passes the caller's directory as INIT_CWD.
  return HTTP_URL_PATTERN.test(argument)
    ? new URL(argument)
    : pathToFileURL(resolve(process.env.INIT_CWD ?? '', argument));
}

function printProgress({ productCount }: ImportProgress): void {
  if (productCount % PROGRESS_INTERVAL === 0) {
    console.log(`${productCount} products read`);
  }
}

await runProgram(async () => {
  const [argument, ...extraArguments] = process.argv.slice(2);
  if (!argument || extraArguments.length > 0) {
    throw new Error('Usage: npm run import:products -- FILE_OR_URL');
  }
  const { productCount, changedCount, skippedCount } = await runWithDatabase((database) =>
    importProducts(database, resolveSource(argument), printProgress),
  );
  console.log(`Imported ${productCount} products, ${changedCount} of them new or changed.`);
  console.log(`Skipped ${skippedCount} entries that are malformed or have no valid barcode.`);
});
