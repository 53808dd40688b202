// The triggers give each product one summary row and reset it in the statement that changes the product, so no
// writer can leave a stale one. A row counts only while `version` is current. A reset makes `version` random, so that
// a summary in progress can tell that its product has changed again. `countries` and `allergenIds` are JSON arrays.
export const CREATE_CATALOGUE_TABLES = `
  CREATE TABLE catalogueFeed (cursor TEXT, isDownloaded INTEGER NOT NULL);
  INSERT INTO catalogueFeed VALUES (NULL, 0);

  CREATE TABLE productSummaries (
    barcode TEXT PRIMARY KEY NOT NULL,
    version TEXT NOT NULL DEFAULT (hex(randomblob(8))),
    searchText TEXT,
    species TEXT,
    countries TEXT,
    allergenIds TEXT,
    isRecommendable INTEGER,
    qualityScore INTEGER
  );
  CREATE INDEX productSummariesByVersion ON productSummaries (version);

  CREATE TRIGGER productInserted AFTER INSERT ON products BEGIN
    DELETE FROM productSummaries WHERE barcode = new.barcode;
    INSERT INTO productSummaries (barcode) VALUES (new.barcode);
  END;
  CREATE TRIGGER productUpdated AFTER UPDATE ON products
  WHEN (old.name, old.brand, old.species, old.ingredientsText, old.otherIngredientsTexts, old.countries)
    IS NOT (new.name, new.brand, new.species, new.ingredientsText, new.otherIngredientsTexts, new.countries)
  BEGIN
    UPDATE productSummaries SET version = hex(randomblob(8)) WHERE barcode = old.barcode;
  END;
  CREATE TRIGGER productDeleted AFTER DELETE ON products BEGIN
    DELETE FROM productSummaries WHERE barcode = old.barcode;
  END;
`;
