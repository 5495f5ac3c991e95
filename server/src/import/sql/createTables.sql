-- Everything is built in map_import, which replaces map_data when the import succeeds.
CREATE EXTENSION IF NOT EXISTS postgis;
CREATE SCHEMA map_import;

-- Stops a long statement, and so frees the import lock, when the importing process is gone.
SET LOCAL client_connection_check_interval = '1s';
SET LOCAL jit = off;
SET LOCAL work_mem = '64MB';
SET LOCAL maintenance_work_mem = '512MB';

-- The rows of classifyFeature.js.
CREATE TEMPORARY TABLE features (
  id serial,
  source_ref text NOT NULL,
  kind text NOT NULL,
  has_address boolean NOT NULL,
  prominence real NOT NULL,
  tiers jsonb,
  radius_meters real,
  city_rank integer,
  tags jsonb NOT NULL,
  shape geometry(Geometry, 4326) NOT NULL
) ON COMMIT DROP;

-- The rows of buildPlaceRow.js.
CREATE TABLE map_import.places (
  id integer NOT NULL,
  prominence real NOT NULL,
  lat float8 NOT NULL,
  lng float8 NOT NULL,
  lexemes tsvector NOT NULL,
  name_key text NOT NULL,
  source_ref text NOT NULL,
  name text NOT NULL,
  address text NOT NULL,
  words json NOT NULL,
  scopes text[] NOT NULL
);

-- Each lexeme once per scope; see search/lexemes.js. Only the index stores the result.
CREATE FUNCTION map_import.add_scopes(lexemes tsvector, scopes text[]) RETURNS tsvector
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN array_to_tsvector(ARRAY(
  SELECT scope || ':' || lexeme FROM unnest(scopes) AS scope, unnest(tsvector_to_array(lexemes)) AS lexeme
));

-- Great-circle meters. Inlined into the query, so no geometry is constructed per row.
CREATE FUNCTION map_import.measure_distance(lat1 float8, lng1 float8, lat2 float8, lng2 float8) RETURNS float8
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN 12742000 * asin(0.999999999 * sqrt(
  sin(radians(lat2 - lat1) / 2) ^ 2 + cos(radians(lat1)) * cos(radians(lat2)) * sin(radians(lng2 - lng1) / 2) ^ 2
));
