CLOSE located_features;

ALTER TABLE map_import.places ADD PRIMARY KEY (id);
CREATE INDEX ON map_import.places USING gin (map_import.add_scopes(lexemes, scopes)) WITH (fastupdate = off);

-- Every prefix of every word, with the number of its occurrences as a whole word and as a prefix.
CREATE TABLE map_import.vocabulary AS
SELECT
  left(word, prefix_length) COLLATE "C" AS prefix,
  coalesce(sum(word_count) FILTER (WHERE prefix_length = length(word)), 0)::integer AS word_count,
  sum(word_count)::integer AS prefix_count
FROM (
  SELECT substr(lexeme, 2) AS word, count(*) AS word_count
  FROM map_import.places, unnest(tsvector_to_array(lexemes)) AS lexeme GROUP BY word
) AS words, generate_series(1, length(word)) AS prefix_length
GROUP BY prefix ORDER BY prefix;
ALTER TABLE map_import.vocabulary ADD PRIMARY KEY (prefix);

ANALYZE map_import.places, map_import.vocabulary, map_import.address_outlines;
