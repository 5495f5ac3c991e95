-- Gives each feature a point, a city, area names and a street, and builds the tables for reverse lookup.
ANALYZE features;

-- A settlement that is mapped as a point covers a circle. Small pieces make containment tests fast.
CREATE TEMPORARY TABLE areas ON COMMIT DROP AS
SELECT
  tags ->> 'name' AS name,
  concat_ws(' ', tags ->> 'name', tags ->> 'name:en', split_part(tags ->> 'ISO3166-2', '-', 2)) AS all_names,
  tier,
  city_rank,
  radius_meters,
  ST_Centroid(shape) AS centre,
  piece
FROM features, jsonb_array_elements_text(tiers) AS tier, ST_Subdivide(
  CASE ST_Dimension(shape)
    WHEN 0 THEN ST_Buffer(shape::geography, radius_meters, 4)::geometry
    ELSE ST_MakeValid(shape)
  END, 64
) AS piece;
CREATE INDEX ON areas USING gist (piece);
ANALYZE areas;

CREATE TEMPORARY TABLE feature_points ON COMMIT DROP AS
SELECT id, source_ref, kind, has_address, prominence, tags, shape, point, city, state, area_names
FROM features,
  LATERAL (
    SELECT CASE WHEN ST_Dimension(shape) = 2 AND ST_Intersects(shape, ST_Centroid(shape))
      THEN ST_Centroid(shape) ELSE ST_PointOnSurface(shape) END AS point
    OFFSET 0 -- Evaluates the point once.
  ) AS located,
  LATERAL (
    SELECT
      (array_agg(name ORDER BY city_rank, relative_distance) FILTER (WHERE city_rank IS NOT NULL))[1] AS city,
      min(name) FILTER (WHERE tier = 'level 4') AS state,
      coalesce(array_agg(all_names), '{}') AS area_names
    FROM (
      SELECT DISTINCT ON (tier) *, (centre <-> point) / radius_meters AS relative_distance
      FROM areas WHERE ST_Intersects(piece, point) ORDER BY tier, relative_distance
    ) AS nearest_areas
  ) AS containing_areas;

-- The ways of one street or river in one city form one place, represented by the way nearest to their middle.
CREATE TEMPORARY TABLE segments ON COMMIT DROP AS
SELECT id, kind, name, shape,
  first_value(id) OVER (PARTITION BY kind, name, city, cluster ORDER BY point <-> middle, id) AS place_id
FROM (
  SELECT *, ST_Point(avg(ST_X(point)) OVER place, avg(ST_Y(point)) OVER place, 4326) AS middle
  FROM (
    SELECT id, kind, tags ->> 'name' AS name, city, shape, point,
      ST_ClusterDBSCAN(shape, 0.01, 1) OVER (PARTITION BY kind, tags ->> 'name', city) AS cluster
    FROM feature_points WHERE kind IN ('street', 'line')
  ) AS clustered
  WINDOW place AS (PARTITION BY kind, name, city, cluster)
) AS centred;

CREATE TABLE map_import.street_lines AS
SELECT place_id, name, shape::geography AS line FROM segments WHERE kind = 'street';
CREATE INDEX ON map_import.street_lines USING gist (line);
ANALYZE map_import.street_lines;

CREATE TABLE map_import.address_outlines AS
SELECT id AS place_id, shape::geography AS outline FROM features WHERE has_address;
CREATE INDEX ON map_import.address_outlines USING gist (outline);

-- Postcodes, and streets that occur only in addresses, become places at their most central address.
INSERT INTO feature_points (id, source_ref, kind, has_address, prominence, tags, point, city, area_names)
SELECT
  -row_number() OVER (), concat_ws('/', kind, name, city), kind, false, prominence,
  jsonb_build_object('name', name), point, city, array_remove(ARRAY[city], NULL)
FROM (
  SELECT part.*, coalesce(tags ->> 'addr:city', city) AS city,
    ST_ClosestPoint(ST_Collect(point), ST_Centroid(ST_Collect(point))) AS point
  FROM feature_points, LATERAL (
    VALUES ('postcode', tags ->> 'addr:postcode', 2), ('street', tags ->> 'addr:street', 1)
  ) AS part (kind, name, prominence)
  WHERE part.name IS NOT NULL
  GROUP BY 1, 2, 3, 4
) AS parts
WHERE NOT EXISTS (
  SELECT FROM segments WHERE segments.name = parts.name AND ST_DWithin(segments.shape, parts.point, 0.02)
);

-- In geohash order, so that the places of one grid cell share disk pages.
DECLARE located_features NO SCROLL CURSOR FOR
SELECT id, source_ref, kind, has_address, prominence, tags, city, state, area_names,
  round(ST_Y(point)::numeric, 7)::float8 AS lat, round(ST_X(point)::numeric, 7)::float8 AS lng,
  CASE WHEN kind = 'place' AND NOT tags ?| ARRAY['addr:street', 'addr:place', 'place'] THEN (
    SELECT name FROM map_import.street_lines
    WHERE ST_DWithin(line, point::geography, 150, false) ORDER BY line <-> point::geography LIMIT 1
  ) END AS nearest_street
FROM feature_points
WHERE NOT EXISTS (SELECT FROM segments WHERE segments.id = feature_points.id AND place_id <> segments.id)
ORDER BY ST_GeoHash(point, 7);
