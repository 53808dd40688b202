export const OPEN_DATA_URL = 'https://world.openpetfoodfacts.org';
